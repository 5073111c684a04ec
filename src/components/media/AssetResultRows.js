import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { describeTrimOutcome } from '../../config/mediaLabels';
import { useRecord } from '../../hooks/useRecords';
import { selectWatermarkSettings } from '../../store/selectors/media';
import { ListGroup, ListRow } from '../common';

function describeWatermark(output, hasTeamLogo) {
  if (output.hasWatermark) {
    return 'Added';
  }
  return hasTeamLogo ? 'Not added' : 'Not added, because the team has no logo yet';
}

/** What processing did to an uploaded asset, and the ways to change it. */
export function AssetResultRows({ asset, onReprocess }) {
  const navigation = useNavigation();
  const output = useRecord('mediaOutput', asset.outputId);
  const hasTeamLogo = useSelector((state) => selectWatermarkSettings(state).logoId !== null);

  return (
    <ListGroup>
      {asset.kind !== 'image' && (
        <ListRow
          icon="cut-outline"
          title="Trim silence"
          subtitle={output ? describeTrimOutcome(output) : 'Preview and choose the cuts'}
          onPress={() => navigation.navigate('MediaTrim', { assetId: asset.id })}
        />
      )}
      {asset.kind !== 'audio' && output && (
        <ListRow
          icon="ribbon-outline"
          tone={output.hasWatermark ? 'primary' : 'neutral'}
          title="Team logo"
          subtitle={describeWatermark(output, hasTeamLogo)}
          onPress={onReprocess}
        />
      )}
    </ListGroup>
  );
}
