import {
  MAX_CORNER_NAME_LENGTH,
  MIN_CORNER_LENGTH_M,
  normalizeDistanceM,
} from '@outlap/domain/analysis';
import { formatQuantity } from '@outlap/domain/units';
import { createTextSchema } from '@outlap/domain/validation';
import { useAdapters } from '../../hooks/useAdapters';
import { useUnits } from '../../hooks/useUnits';
import { RenameSheet } from '../common';
import { PositionSheet } from './PositionSheet';

const cornerNameSchema = createTextSchema(MAX_CORNER_NAME_LENGTH);

export const getCornerLengthM = (corner) => Math.floor(corner.endM - corner.startM);

function SplitCornerSheet({ corner, onSave, ...sheetProps }) {
  const { createId } = useAdapters();
  const units = useUnits();
  const lengthM = getCornerLengthM(corner);
  return (
    <PositionSheet
      title={`Split Turn ${corner.number}`}
      message="Choose where the second corner begins. Later corners move up one number, and notes stay where they were written."
      highlight={corner}
      originM={corner.startM}
      initialValue={Math.round(lengthM / 2)}
      min={MIN_CORNER_LENGTH_M}
      max={lengthM - MIN_CORNER_LENGTH_M}
      formatValue={(offsetM) => `${formatQuantity(offsetM, 'distance', units)} into the corner`}
      confirmLabel="Split here"
      onSave={(offsetM) => onSave({ newCornerId: createId(), offsetM })}
      {...sheetProps}
    />
  );
}

function StartLineSheet({ layout, onSave, onClose }) {
  const units = useUnits();
  const maxOffsetM = Math.floor(layout.lengthM / 2);

  function formatOffset(offsetM) {
    const distance = formatQuantity(Math.abs(offsetM), 'distance', units);
    return offsetM === 0 ? 'Where it is now' : `${distance} ${offsetM > 0 ? 'later' : 'earlier'}`;
  }

  return (
    <PositionSheet
      title="Move the start line"
      message="Corners are numbered from the line. Laps from GPS alone are timed again when you are online; laps that the logger timed keep their times."
      layout={layout}
      initialValue={0}
      min={-maxOffsetM}
      max={maxOffsetM}
      formatValue={formatOffset}
      confirmLabel="Move the line here"
      onSave={(offsetM) => onSave({ startM: normalizeDistanceM(layout, layout.startM + offsetM) })}
      onClose={onClose}
    />
  );
}

/** `edit` is `{ type, corner? }`. `onSave` takes the payload of the layout's update. */
export function LayoutEditSheet({ edit: { type, corner }, layout, onSave, onClose }) {
  const saveCorner = (values) => onSave({ cornerEdit: { type, cornerId: corner.id, ...values } });

  if (type === 'rename') {
    return (
      <RenameSheet
        title={`Name Turn ${corner.number}`}
        label="Corner name"
        placeholder="Hairpin"
        initialName={corner.name}
        schema={cornerNameSchema}
        onSave={(name) => saveCorner({ name })}
        onClose={onClose}
      />
    );
  }
  if (type === 'split') {
    return (
      <SplitCornerSheet layout={layout} corner={corner} onSave={saveCorner} onClose={onClose} />
    );
  }
  return <StartLineSheet layout={layout} onSave={onSave} onClose={onClose} />;
}
