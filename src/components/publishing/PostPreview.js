import {
  composeCaption,
  getDisclosureLabel,
  getNetworkOptions,
  NETWORK_LABELS,
} from '@outlap/domain/networks';
import { useState } from 'react';
import { useSocialAccounts } from '../../hooks/useSocialAccounts';
import { SPACING } from '../../theme';
import { listOptionLabels, listRenditionLabels } from '../../utils/postFormat';
import { Badge, Card, Column, Row, Text } from '../common';
import { NetworkTabs } from './NetworkTabs';

const TAG_PATTERN = /([#@][^\s#@,!?]*[^\s#@.,!?])/;
const BODY_STYLE = { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: 14 };

/** Returns `[network, setNetwork]`. It falls back to the first of `networks`. */
export function useSelectedNetwork(networks) {
  const [network, setNetwork] = useState();
  return [networks.includes(network) ? network : networks[0], setNetwork];
}

function Caption({ text }) {
  // Splitting on a capturing group puts the tags at the odd indexes.
  return (
    <Text selectable>
      {text.split(TAG_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="bodyStrong" color="primary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function NetworkText({ post, network }) {
  const linkedAccount = useSocialAccounts()[network];
  const account = (post.isMediaReady || post.publishedAt) && post.destinations?.[network];
  const accountName = (account || linkedAccount)?.displayName;
  const options = getNetworkOptions(post.networkOptions, network);
  const caption = composeCaption(network, post.caption, options);
  const labels = [
    getDisclosureLabel(network, options),
    ...(post.media ? listRenditionLabels(network, post.media, options) : []),
    ...listOptionLabels(network, options, post.media?.kind),
  ].filter(Boolean);
  return (
    <Column gap="xs">
      <Text variant="secondary" color="textMuted">
        {`${accountName ?? 'No linked account'} on ${NETWORK_LABELS[network]}`}
      </Text>
      {options.title ? <Text variant="cardTitle">{options.title}</Text> : null}
      {caption ? <Caption text={caption} /> : <Text color="textMuted">No caption</Text>}
      {labels.length > 0 && (
        <Row isWrapping gap="xs" style={{ marginTop: SPACING.xs }}>
          {labels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** A post as `network` receives it: its `media`, its text and every choice that was made for it. */
export function PostPreview({
  post,
  network,
  networks = post.networks,
  flaggedNetworks,
  onSelectNetwork,
  media,
  accessory,
  children,
}) {
  return (
    <Card isFlush>
      {media}
      <Column gap="md" style={BODY_STYLE}>
        <Column gap="xs">
          <Row justify="space-between" isWrapping gap="xs">
            <NetworkTabs
              networks={networks}
              value={network}
              flaggedNetworks={flaggedNetworks}
              onChange={onSelectNetwork}
            />
            {accessory}
          </Row>
          {network ? (
            <NetworkText post={post} network={network} />
          ) : (
            <Caption text={post.caption} />
          )}
        </Column>
        {children}
      </Column>
    </Card>
  );
}
