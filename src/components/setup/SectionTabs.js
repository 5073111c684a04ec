import { getPathSection, SECTION_LABELS, SECTION_NAMES } from '@outlap/domain/setup';
import { shallowEqual, useSelector } from 'react-redux';
import { selectHighlightedChanges } from '../../store/selectors/sheetDrafts';
import { joinParts } from '../../utils/format';
import { ChipTabs } from '../common';

/** The seven tabs, each with its number of highlighted fields. */
export function SectionTabs({ sheetId, section, onChange }) {
  const changeCounts = useSelector((state) => {
    const changes = selectHighlightedChanges(state, sheetId);
    return SECTION_NAMES.map(
      (name) => changes.filter(({ path }) => getPathSection(path) === name).length,
    );
  }, shallowEqual);
  const options = SECTION_NAMES.map((name, index) => ({
    value: name,
    label: joinParts(SECTION_LABELS[name], changeCounts[index]),
  }));
  return <ChipTabs options={options} value={section} onChange={onChange} />;
}
