import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { MAX_MEDIA_DURATION_MS } from '@outlap/domain/media';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatTimecode, parseTimecode } from '../utils/timecode';

const DEFAULT_CLIP_MS = 10_000;
const MIN_DEFAULT_CLIP_MS = 1000;

/** Starts at `startMs`, or early enough before the end of the video to have a length. */
export function createDefaultRange(startMs, durationMs = Infinity) {
  const outMs = Math.min(startMs + DEFAULT_CLIP_MS, durationMs);
  const isTooShort = outMs - startMs < MIN_DEFAULT_CLIP_MS;
  return { inMs: isTooShort ? Math.max(0, outMs - DEFAULT_CLIP_MS) : startMs, outMs };
}

function createFormSchema(durationMs) {
  const timeSchema = z
    .string()
    .transform(parseTimecode)
    .pipe(
      z
        .number('Enter a time such as 1:32.4')
        // The end of a video shows rounded to a tenth of a second.
        .max(Math.ceil(durationMs / 100) * 100, `The video ends at ${formatTimecode(durationMs)}`),
    );
  return z
    .object({
      label: getEntity('clipMarker').fields.label,
      timeIn: timeSchema,
      timeOut: timeSchema,
    })
    .refine(({ timeIn, timeOut }) => timeOut > timeIn, {
      path: ['timeOut'],
      message: 'Must be after time in',
    });
}

/** Returns the form of a marker. `initialRange` is `{ inMs, outMs }` as the fields show it. */
export function useClipMarkerForm({ marker, initialRange, durationMs = MAX_MEDIA_DURATION_MS }) {
  const form = useForm({
    resolver: zodResolver(createFormSchema(durationMs)),
    defaultValues: {
      label: marker?.label ?? '',
      timeIn: formatTimecode(initialRange.inMs),
      timeOut: formatTimecode(initialRange.outMs),
    },
  });
  const setTime = (name, timeMs) =>
    form.setValue(name, formatTimecode(timeMs), { shouldDirty: true, shouldValidate: true });
  return { form, setTime };
}
