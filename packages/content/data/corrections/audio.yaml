# Overrides of the automatic checks of a recording, by voice and clip key. They are model-labelled from spectrograms.
recordings:
  female/a1: { usable: true, reason: 'Level, but four semitones below her usual first tone' }
  female/pian3: { usable: true, reason: 'Falls and rises, but the low part is creak and has no measurable pitch' }
  female/po3: { usable: true, reason: The pitch tracker doubles the frequency of the low part }
  female/shen4: { usable: true, reason: 'The harmonics fall, but the pitch tracker moves to the second harmonic' }
  female/sheng4: { usable: true, reason: 'The harmonics fall, but the pitch tracker moves to the second harmonic' }
  male/o1: { usable: true, reason: 'Level but low, and the only recording of ō (噢)' }

# Syllables without a recording, which use the recordings of `source` in the same tone.
substitutes:
  ng: { source: 'n', reason: 'ńg, ňg and ǹg occur only in 嗯, which is also read ń, ň and ǹ' }
