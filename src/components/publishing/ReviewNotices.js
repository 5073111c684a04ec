import { getNetworkOptions, NETWORK_LABELS } from '@outlap/domain/networks';
import { useState } from 'react';
import { useRecordsWhere } from '../../hooks/useRecords';
import {
  describeContentChanges,
  formatNetworkList,
  listAccountChanges,
  listRenditionLabels,
} from '../../utils/postFormat';
import { Notice } from '../common';

/** A tap shows the earlier comment and caption, which would push the decision off a small screen. */
export function ChangeNotice({ post }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const reviews = useRecordsWhere('postReview', 'postId', post.id);
  const [lastReview] = [...reviews].sort((a, b) => b.decidedAt.localeCompare(a.decidedAt));
  if (!lastReview) {
    return null;
  }
  const changes = describeContentChanges(lastReview.content, post) || 'nothing';
  const referenceText = lastReview.decision === 'reject' ? 'your comment' : 'you approved it';
  const lines = [
    lastReview.comment && `You wrote: “${lastReview.comment}”`,
    lastReview.content.caption !== post.caption &&
      `Caption before: “${lastReview.content.caption}”`,
    ...listAccountChanges(lastReview.content, post).map(
      (network) =>
        `${NETWORK_LABELS[network]} account before: ${lastReview.content.destinations[network].displayName}`,
    ),
  ].filter(Boolean);
  return (
    <Notice
      icon="git-compare-outline"
      title={`Version ${reviews.length + 1}. ${changes[0].toUpperCase()}${changes.slice(1)} changed since ${referenceText}.`}
      message={isExpanded ? lines.join('\n') : undefined}
      onPress={lines.length > 0 ? () => setIsExpanded(!isExpanded) : undefined}
    />
  );
}

/** Names the networks whose picture differs from the one on show, and leads to the first. */
export function DifferenceNotice({ post, network, onSelectNetwork }) {
  const describePicture = (name) =>
    listRenditionLabels(name, post.media, getNetworkOptions(post.networkOptions, name)).join();
  const otherNetworks = post.networks.filter(
    (name) => describePicture(name) !== describePicture(network),
  );
  return (
    otherNetworks.length > 0 && (
      <Notice
        tone="neutral"
        icon="crop-outline"
        message={`Looks different on ${formatNetworkList(otherNetworks)}`}
        onPress={() => onSelectNetwork(otherNetworks[0])}
      />
    )
  );
}
