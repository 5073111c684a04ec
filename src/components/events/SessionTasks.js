import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectSessionProgress } from '../../store/selectors/sessionProgress';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';

const TASKS = [
  { name: 'setup', label: 'Setup', icon: 'options-outline' },
  { name: 'safety', label: 'Safety', icon: 'shield-checkmark-outline' },
  { name: 'data', label: 'Data', icon: 'pulse-outline' },
  { name: 'debrief', label: 'Debrief', icon: 'chatbox-ellipses-outline' },
];

const PROGRESS_INDICATORS = {
  open: { color: 'textMuted', description: 'not done' },
  started: { color: 'warning', icon: 'time', description: 'in progress' },
  done: { color: 'success', icon: 'checkmark-circle', description: 'done' },
  problem: { color: 'danger', icon: 'alert-circle', description: 'needs attention' },
};

const BUTTON_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
};

function getTaskRoute(taskName, sessionId, progress) {
  return {
    setup: ['SetupSheet', { sheetId: sessionId }],
    safety: ['SetupSheet', { sheetId: sessionId, section: 'safety' }],
    data: [progress === 'done' ? 'SessionAnalysis' : 'TelemetryUpload', { sessionId }],
    debrief: ['Debrief', { sessionId }],
  }[taskName];
}

/** Shows whether setup, safety, data and debrief are done, and opens each. */
export function SessionTasks({ sessionId, sessionLabel }) {
  const navigation = useNavigation();
  const progress = useSelector((state) => selectSessionProgress(state, sessionId), shallowEqual);
  return (
    <Row justify="space-between" gap="xs" isWrapping style={{ rowGap: 0 }}>
      {TASKS.map(({ name, label, icon }) => {
        const indicator = PROGRESS_INDICATORS[progress[name]];
        return (
          <Touchable
            key={name}
            label={`${label} of ${sessionLabel}: ${indicator.description}`}
            onPress={() => navigation.navigate(...getTaskRoute(name, sessionId, progress[name]))}
            style={BUTTON_STYLE}
          >
            <Icon name={indicator.icon ?? icon} size={16} color={indicator.color} />
            <Text variant="secondaryStrong" color={indicator.color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
