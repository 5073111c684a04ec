import { groupFields, listGearRatios, listVisibleFields } from '@outlap/domain/setup';
import { memo, useDeferredValue, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectHiddenFieldPaths, selectTeamFields } from '../../../store/selectors/setupFields';
import { SectionLabel } from '../../common';
import { FieldGrid } from '../fields/FieldGrid';
import { useDerivedValue, useSheetEditor } from '../SheetEditorContext';
import { FuelSummary } from './FuelSummary';
import { GearSpeeds, SprocketRatio } from './GearSummaries';
import { PressureSuggestion } from './PressureSuggestion';
import { RakeSummary } from './RakeSummary';
import { TireCards } from './TireCards';
import { TireSetRow } from './TireSetRow';
import { WeightSummary } from './WeightSummary';

const FIRST_GROUP_COUNT = 2;
const DEFAULT_GEAR_COUNTS = { car: 6, kart: 1 };

/** Leaves out the ratios of gears that the gearbox does not have. */
export function GearFields({ fields }) {
  const { vehicleType } = useSheetEditor();
  const gearCount = useDerivedValue(
    (getValue) =>
      getValue('gearing.gearCount') ??
      Math.max(listGearRatios(getValue).length, DEFAULT_GEAR_COUNTS[vehicleType]),
  );
  return <FieldGrid fields={fields.filter(({ gearNumber = 0 }) => gearNumber <= gearCount)} />;
}

/** The catalog groups that replace the plain grid, or that derived values follow. */
const LAYOUTS_BY_GROUP = {
  Fuel: { Summary: FuelSummary },
  'Ride height': { Summary: RakeSummary },
  Gears: { Fields: GearFields, Summary: GearSpeeds },
  'Chain drive': { Summary: SprocketRatio },
  'Tire set': { Fields: TireSetRow, isLabelHidden: true },
  Pressures: { Fields: TireCards, Summary: PressureSuggestion, isLabelHidden: true },
  'Corner weight': { Summary: WeightSummary },
};

const FieldGroup = memo(function FieldGroup({ group, fields }) {
  const layout = LAYOUTS_BY_GROUP[group] ?? {};
  const { Fields = FieldGrid, Summary, isLabelHidden = fields[0].label === group } = layout;
  return (
    <>
      {!isLabelHidden && <SectionLabel label={group} />}
      <Fields fields={fields} />
      {Summary && <Summary />}
    </>
  );
});

/** A baseline describes no run, so it has no readings. */
export function SectionFields({ section, hasReadings }) {
  const { vehicleType } = useSheetEditor();
  const teamFields = useSelector(selectTeamFields, shallowEqual);
  const hiddenPaths = useSelector(selectHiddenFieldPaths, shallowEqual);
  const groups = useMemo(() => {
    const fields = listVisibleFields(section, { teamFields, hiddenPaths, vehicleType });
    return groupFields(fields.filter((field) => hasReadings || field.copy !== 'never'));
  }, [section, teamFields, hiddenPaths, vehicleType, hasReadings]);

  // A tab opens with the groups that fill the screen, and adds the rest in the background.
  const groupCount = useDeferredValue(Infinity, FIRST_GROUP_COUNT);

  return groups.slice(0, groupCount).map((props) => <FieldGroup key={props.group} {...props} />);
}
