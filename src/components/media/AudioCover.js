import { removeCutLevels } from '@outlap/domain/media';
import { useMemo } from 'react';
import { View } from 'react-native';
import { KIND_ICONS } from '../../config/mediaLabels';
import { useAudioLevels } from '../../hooks/useAudioLevels';
import { createUseStyles, SPACING } from '../../theme';
import { Icon } from '../common';
import { Waveform } from './Waveform';

/** The waveform of the version that plays, or an icon until the levels have loaded. */
export function AudioCover({ assetPlayback: { asset, playback, cuts, durationSec } }) {
  const styles = useStyles();
  const { levelsDb } = useAudioLevels(asset);
  const keptLevelsDb = useMemo(() => levelsDb && removeCutLevels(levelsDb, cuts), [levelsDb, cuts]);
  return (
    <View style={styles.cover}>
      {keptLevelsDb ? (
        <Waveform playback={playback} levelsDb={keptLevelsDb} durationSec={durationSec} />
      ) : (
        <Icon name={KIND_ICONS.audio} size={28} color="primary" style={styles.icon} />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  cover: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.primaryTint,
  },
  icon: { alignSelf: 'center' },
}));
