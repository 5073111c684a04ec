import { Children, Fragment } from 'react';
import { Switch, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_STYLE = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingVertical: SPACING.sm,
};

/** A card of rows with dividers between them. */
export function ListGroup({ children, ...props }) {
  return (
    <Card isFlush style={{ paddingHorizontal: SPACING.lg }} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/**
 * `icon` draws a circle in `tone`; `leading` replaces it. `value` is text at the right,
 * `badge` follows it, and `trailing` replaces the chevron that a pressable row has. `children`
 * stand below the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  titleColor,
  leading,
  badge,
  trailing,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  return (
    <Container style={ROW_STYLE} {...props}>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <Column isFlexible>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Text color="textMuted" numberOfLines={1} style={{ maxWidth: '38%' }}>
          {value}
        </Text>
      ) : null}
      {badge}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.onAction}
      activeThumbColor={colors.onAction}
      trackColor={{ true: colors.action, false: colors.borderStrong }}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}

export function CheckRow({ isChecked, onChange, role = 'checkbox', trailing = null, ...rowProps }) {
  const mark = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  );
  return (
    <ListRow
      hasHaptics
      role={role}
      aria-checked={isChecked}
      leading={mark}
      trailing={trailing}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
