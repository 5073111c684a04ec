import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { Field, FieldButton } from './Field';
import { Icon } from './Icon';
import { ListRow } from './List';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';

const MIN_SEARCHABLE_COUNT = 12;
const MAX_VISIBLE_COUNT = 60;

function filterOptions(options, query) {
  return options.filter(({ label, subtitle = '' }) => matchesSearch(`${label} ${subtitle}`, query));
}

/** Picks one of `options`, each `{ value, label, subtitle?, leading? }`. A long list has a search. */
export function SelectSheet({ title, options, value, emptyMessage, onChange, isOpen, onClose }) {
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = isOpen ? filterOptions(options, query) : [];

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function selectOption(option) {
    closeSheet();
    onChange(option.value);
  }

  const searchField = (
    <View style={{ paddingHorizontal: SPACING.lg }}>
      <SearchField label="Search" value={query} onChange={setQuery} />
    </View>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      {...(isSearchable && { height: '85%', header: searchField })}
    >
      <View role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_COUNT).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            trailing={option.value === value && <Icon name="checkmark" color="primary" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="textMuted">{query ? `Nothing matches “${query}”.` : emptyMessage}</Text>
      )}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text color="textMuted">Search to see {matches.length - MAX_VISIBLE_COUNT} more.</Text>
      )}
    </Sheet>
  );
}

export function SelectField({
  label,
  placeholder = 'Choose',
  error,
  hint,
  isFlexible,
  disabled,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <Field label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <FieldButton
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </Field>
  );
}
