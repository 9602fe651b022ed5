# Overrides of the automatic checks of a recording, by voice and clip key. They are model-labelled from spectrograms.
recordings:
  female/biao4: { usable: false, reason: 'Has no i glide: bào' }
  female/diao2: { usable: false, reason: 'Has no i glide: dáo' }
  female/lia3: { usable: false, reason: 'Has no i glide: lǎ' }
  female/miao1: { usable: false, reason: 'Has no i glide: māo' }
  female/niao2: { usable: false, reason: 'Has no i glide: náo' }
  female/qiong4: { usable: false, reason: 'Has no i glide: chòng' }
  female/tiao1: { usable: false, reason: 'Has no i glide: tāo' }
  female/tiao3: { usable: false, reason: 'Has no i glide: tǎo' }
  female/hong2: { usable: false, reason: 'Has no final nasal: hóu' }
  female/tong3: { usable: false, reason: 'Has no final nasal: tǒu' }
  female/yong2: { usable: false, reason: 'Has no final nasal: yóu' }
  female/tou3: { usable: false, reason: 'Has a final nasal: tǒng' }
  female/mo3: { usable: false, reason: 'The formants fall instead of rising: mǒu' }
  female/ou4: { usable: false, reason: 'The formants are those of u throughout: wù' }
  female/sang2: { usable: false, reason: The same recording as sao2 }
  female/sao2: { usable: false, reason: The same recording as sang2 }
  female/pei3: { usable: false, reason: 'Has no aspiration: běi' }
  female/po1: { usable: false, reason: The file starts after the release of p }
  male/za1: { usable: false, reason: The file starts after the frication of z }

  female/a1: { usable: true, reason: 'Level, but four semitones below her usual first tone' }
  female/pian3: { usable: true, reason: 'Falls and rises, but the low part is creak and has no measurable pitch' }
  female/po3: { usable: true, reason: The pitch tracker doubles the frequency of the low part }
  female/shen4: { usable: true, reason: 'The harmonics fall, but the pitch tracker moves to the second harmonic' }
  female/sheng4: { usable: true, reason: 'The harmonics fall, but the pitch tracker moves to the second harmonic' }
  male/cai3: { usable: true, reason: 'Ends without a decay, but after its whole contour; 彩虹 has no other voice' }
  male/e3: { usable: true, reason: 'Ends without a decay, but after its whole contour' }
  male/pang2: { usable: true, reason: 'Ends without a decay, but after its rise' }
  male/o1: { usable: true, reason: 'Level but low, and the only recording of ō (噢)' }
  male/xi1: { usable: true, reason: 'Ends without a decay, but after 0.2 s of steady vowel; 休息室 has no other voice' }

# Syllables without a recording, which use the recordings of `source` in the same tone.
substitutes:
  ng: { source: 'n', reason: 'ńg, ňg and ǹg occur only in 嗯, which is also read ń, ň and ǹ' }
