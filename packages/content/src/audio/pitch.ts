import { FRAME_SECONDS, getDotProduct, measureFrameLevels, type Signal } from './signal';

export interface PitchRange {
  minimumHz: number;
  maximumHz: number;
}

/** The fundamental frequency of one voiced frame. */
export interface PitchPoint {
  seconds: number;
  frequencyHz: number;
}

/** A pitch hypothesis for one frame. A null frequency means that the frame is unvoiced. */
interface Candidate {
  frequencyHz: number | null;
  score: number;
}

interface PathNode extends Candidate {
  previous: PathNode | null;
}

/** In periods of the minimum pitch. A longer window loses the fast fall of a fourth tone. */
const WINDOW_PERIODS = 1.25;
/** The normalised autocorrelation above which a frame is voiced. */
const VOICING_THRESHOLD = 0.55;
/** Frames this far below the loudest one are noise or reverberation. */
const VOICED_RANGE_DB = 22;
/** Score penalty per octave below the maximum pitch: every multiple of a period correlates as well as the period. */
const SUBHARMONIC_COST = 0.04;
/** Score penalties for a jump of one octave between frames, and for a change of voicing. */
const OCTAVE_JUMP_COST = 1.2;
const VOICING_CHANGE_COST = 0.4;

export function getSemitoneInterval(fromHz: number, toHz: number): number {
  return 12 * Math.log2(toHz / fromHz);
}

/** Lists the peaks of the normalised autocorrelation around `seconds`, refined by parabolic interpolation. */
function listCandidates({ samples, sampleRate }: Signal, seconds: number, range: PitchRange): Candidate[] {
  const firstLag = Math.floor(sampleRate / range.maximumHz);
  const lastLag = Math.ceil(sampleRate / range.minimumHz) + 1;
  const windowLength = Math.round(WINDOW_PERIODS * lastLag);
  const startIndex = Math.round(seconds * sampleRate - (windowLength + lastLag) / 2);
  if (startIndex < 0 || startIndex + windowLength + lastLag > samples.length) return [];

  const correlateAtLag = (lag: number): number =>
    getDotProduct(samples, startIndex, samples, startIndex + lag, windowLength);
  const energy = correlateAtLag(0);
  let laggedEnergy = getDotProduct(samples, startIndex + firstLag, samples, startIndex + firstLag, windowLength);
  const candidates: Candidate[] = [];
  let [before, peak] = [Infinity, Infinity];
  for (let lag = firstLag; lag <= lastLag; lag += 1) {
    const after = correlateAtLag(lag) / Math.sqrt(energy * laggedEnergy);
    laggedEnergy += (samples[startIndex + lag + windowLength] ?? 0) ** 2 - (samples[startIndex + lag] ?? 0) ** 2;
    if (peak > 0 && peak > before && peak >= after) {
      const offset = (before - after) / (2 * (before - 2 * peak + after));
      const frequencyHz = sampleRate / (lag - 1 + offset);
      const height = peak - ((before - after) * offset) / 4;
      candidates.push({ frequencyHz, score: height - SUBHARMONIC_COST * Math.log2(range.maximumHz / frequencyHz) });
    }
    [before, peak] = [peak, after];
  }
  return candidates;
}

function getTransitionCost(fromHz: number | null, toHz: number | null): number {
  if (fromHz === null || toHz === null) return fromHz === toHz ? 0 : VOICING_CHANGE_COST;
  return OCTAVE_JUMP_COST * Math.abs(Math.log2(toHz / fromHz));
}

function findBestPath(paths: readonly PathNode[]): PathNode {
  return paths.reduce((best, path) => (path.score > best.score ? path : best));
}

/** Chooses one frequency per frame with the Viterbi algorithm. */
function selectFrequencies(frames: readonly Candidate[][]): (number | null)[] {
  let paths: PathNode[] = [{ frequencyHz: null, score: 0, previous: null }];
  for (const candidates of frames) {
    paths = candidates.map(({ frequencyHz, score }) =>
      findBestPath(
        paths.map((previous) => ({
          frequencyHz,
          score: previous.score + score - getTransitionCost(previous.frequencyHz, frequencyHz),
          previous,
        })),
      ),
    );
  }
  const frequencies: (number | null)[] = [];
  for (let node = findBestPath(paths); node.previous !== null; node = node.previous) frequencies.push(node.frequencyHz);
  return frequencies.reverse();
}

/** Returns the pitch of each voiced frame of `signal`, in time order. */
export function trackPitch(signal: Signal, range: PitchRange): PitchPoint[] {
  const levels = measureFrameLevels(signal);
  const minimumLevel = Math.max(...levels) - VOICED_RANGE_DB;
  const getFrameCentre = (frameIndex: number): number => (frameIndex + 0.5) * FRAME_SECONDS;
  const frames = levels.map((level, frameIndex) => [
    { frequencyHz: null, score: VOICING_THRESHOLD },
    ...(level > minimumLevel ? listCandidates(signal, getFrameCentre(frameIndex), range) : []),
  ]);
  return selectFrequencies(frames).flatMap((frequencyHz, frameIndex) =>
    frequencyHz === null ? [] : [{ seconds: getFrameCentre(frameIndex), frequencyHz }],
  );
}

/** Returns the frequency of the point nearest to `seconds`, or null if `pitch` is empty. */
export function findNearestFrequency(pitch: readonly PitchPoint[], seconds: number): number | null {
  const distances = pitch.map((point) => Math.abs(point.seconds - seconds));
  return pitch[distances.indexOf(Math.min(...distances))]?.frequencyHz ?? null;
}
