import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LINK_HIT_SLOP = 14;

/** `detail` stands at the right, and is a link when `onPressDetail` is set. */
export function SectionLabel({ label, icon, detail, onPressDetail }) {
  const detailText = detail && (
    <Text variant="secondaryStrong" color="primary">
      {detail}
    </Text>
  );
  return (
    <Row gap="sm" style={{ marginTop: 4 }}>
      {icon && <Icon name={icon} size={15} color="textMuted" />}
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        numberOfLines={2}
        style={{ flex: 1, fontSize: 12 }}
      >
        {label}
      </Text>
      {onPressDetail ? (
        <Touchable hitSlop={LINK_HIT_SLOP} onPress={onPressDetail}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </Row>
  );
}
