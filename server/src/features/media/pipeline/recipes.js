// The recipe of each kind of file that derives from a source. render-plan.js lists the fields.
import { calculateClipSize, convertFramesToMs, limitSize, planTrim } from '@outlap/domain/media';
import { MediaError } from './media-error.js';

const VIDEO_PROXY_SIDE = 960;
const PICTURE_PROXY_SIDE = 2048;
const DEFAULT_RECIPE = { cuts: [], fit: 'none', watermark: null, logo: null, split: false };

const getFrame = ({ width, height }) => ({ width, height });

/** `options` are those of a mediaAsset. `branding` is `{ watermark, logo }`, or null for no logo. */
export function createOutputRecipe({ source, levelsDb, options, branding }) {
  const isTrimmed = options.trimSilence && source.durationMs !== null;
  const trimPlan = isTrimmed ? planTrim({ levelsDb, source, options }) : null;
  const hasPicture = source.width !== null;
  return {
    ...DEFAULT_RECIPE,
    ...(hasPicture && { ...branding, split: options.split }),
    purpose: 'output',
    frame: getFrame(source),
    cuts: trimPlan?.cuts ?? [],
    trimOutcome: trimPlan?.outcome ?? 'off',
  };
}

export function createProxyRecipe(source) {
  const maxSide = source.durationMs === null ? PICTURE_PROXY_SIDE : VIDEO_PROXY_SIDE;
  return { ...DEFAULT_RECIPE, purpose: 'proxy', frame: limitSize(source, maxSide) };
}

export function createClipRecipe(source, { inMs, outMs, framing }) {
  const { durationMs } = source;
  const frameDurationMs = convertFramesToMs(1, source.frameRate);
  if (source.width === null || inMs > durationMs - frameDurationMs) {
    throw new MediaError('clip_out_of_range', `inMs ${inMs} has no picture in ${durationMs} ms`);
  }
  const endMs = Math.min(durationMs, Math.max(outMs, inMs + frameDurationMs));
  return {
    ...DEFAULT_RECIPE,
    purpose: 'clip',
    frame: calculateClipSize(source, framing),
    fit: 'crop',
    cuts: [
      { startMs: 0, endMs: inMs },
      { startMs: endMs, endMs: durationMs },
    ],
  };
}

/** Repeats an output's cuts and watermark from the original, so that no generation is lost. */
export function createRenditionRecipe({ output, spec, branding }) {
  return {
    ...DEFAULT_RECIPE,
    ...branding,
    purpose: 'rendition',
    frame: getFrame(spec),
    fit: spec.fit,
    cuts: output.cuts,
    maxBytes: spec.maxBytes,
  };
}
