import { getEntity } from '@outlap/domain/entities';
import { getNetworkOptions, MAX_CAPTION_LENGTH, NETWORKS } from '@outlap/domain/networks';
import {
  isActiveSponsor,
  isApproved,
  listContentChanges,
  listPostProblems,
} from '@outlap/domain/posts';
import { parseInput } from '@outlap/domain/validation';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { refreshSocialAccount } from '../services/api/networks';
import { callApi } from '../store/thunks/sessionThunk';
import { findTimingProblem, getScheduledAt } from '../utils/postTiming';
import { usePermission } from './useMember';
import { useNow } from './useNow';
import { useRecord, useRecords } from './useRecords';
import { useSocialAccounts } from './useSocialAccounts';

const { createSchema } = getEntity('post');

/** TikTok forbids presetting its disclosure, so the author must switch that one on. */
function presetDisclosure(network, options) {
  const disclosure = { isPaidPartnership: true };
  if (network === 'facebook') {
    disclosure.disclosureText = options.disclosureText || 'Paid partnership';
  }
  return network === 'tiktok' ? options : { ...options, ...disclosure };
}

function mapOptions({ networks, networkOptions }, transform = (_network, options) => options) {
  const entries = networks.map((network) => [
    network,
    transform(network, getNetworkOptions(networkOptions, network)),
  ]);
  return Object.fromEntries(entries);
}

/** TikTok requires the account's current limits and audiences whenever its controls show. */
function useFreshTikTokAccount(accountId) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (accountId) {
      // The synced record serves when this fails, and the delivery checks the account again.
      dispatch(callApi(refreshSocialAccount, accountId)).catch(() => {});
    }
  }, [dispatch, accountId]);
}

function listFormProblems(draft, sponsors, nowMs) {
  const hasSponsor = sponsors.some(({ id }) => id === draft.sponsorMemberId);
  const timingProblem = findTimingProblem(draft.timing, nowMs);
  return [
    draft.caption.length > MAX_CAPTION_LENGTH && {
      field: 'caption',
      message: `Use at most ${MAX_CAPTION_LENGTH} characters.`,
    },
    draft.needsApproval &&
      !hasSponsor && { field: 'sponsorMemberId', message: 'Choose the sponsor who approves.' },
    timingProblem && { field: 'timing', message: timingProblem },
  ].filter(Boolean);
}

/**
 * The state of the composer's form. `post` is the record as the composer opened it, if any.
 * `draft` is the form's values in the shape of a post, and `problems` keep it from being submitted.
 */
export function usePostComposer(post, defaultValues) {
  const { control, setValue, formState } = useForm({ defaultValues });
  const values = useWatch({ control });
  const nowMs = useNow();
  const accounts = useSocialAccounts();
  const sponsors = useRecords('member').filter(isActiveSponsor);
  const canManageTeam = usePermission('team:manage');
  const [hasSubmitFailed, setHasSubmitFailed] = useState(false);
  useFreshTikTokAccount(values.networks.includes('tiktok') ? accounts.tiktok?.id : undefined);

  // A draft that was saved before its asset was processed takes the asset's output.
  const asset = useRecord('mediaAsset', values.mediaAssetId);
  const chosenOutput = useRecord('mediaOutput', values.outputId);
  const latestOutput = useRecord('mediaOutput', asset?.outputId);
  const output = chosenOutput ?? latestOutput;
  const onlySponsorId = sponsors.length === 1 ? sponsors[0].id : null;

  const draft = {
    ...values,
    // The asset of a draft, or of the post that is copied, may have been deleted.
    mediaAssetId: asset?.id ?? null,
    outputId: output?.id ?? null,
    media: output,
    networkOptions: mapOptions(values),
    sponsorMemberId: values.needsApproval ? (values.sponsorMemberId ?? onlySponsorId) : null,
    scheduledAt: getScheduledAt(values.timing),
    timezone: values.timing.timezone,
  };
  const isApprovalKept =
    post !== undefined &&
    isApproved(post) &&
    post.sponsorMemberId === draft.sponsorMemberId &&
    listContentChanges(post, draft).length === 0;

  const setField = (name, value) => setValue(name, value, { shouldDirty: true });
  const setNetworkOptions = (network, options) =>
    setField('networkOptions', { ...values.networkOptions, [network]: options });

  function toggleNetwork(network) {
    const isAdded = !values.networks.includes(network);
    const isChosen = (name) => (name === network ? isAdded : values.networks.includes(name));
    setField('networks', NETWORKS.filter(isChosen));
    if (isAdded && !values.networkOptions[network]) {
      const isInboxOnly = accounts.tiktok?.capabilities.canPostDirectly === false;
      const presets = {
        youtube: { title: asset?.name ?? '' },
        tiktok: { mode: isInboxOnly ? 'inbox' : 'direct' },
      };
      const options = getNetworkOptions(presets, network);
      setNetworkOptions(
        network,
        values.needsApproval ? presetDisclosure(network, options) : options,
      );
    }
  }

  function setNeedsApproval(needsApproval) {
    setField('needsApproval', needsApproval);
    if (needsApproval) {
      setField('networkOptions', mapOptions(values, presetDisclosure));
    }
  }

  function selectAsset({ id, outputId, name }) {
    setField('mediaAssetId', id);
    setField('outputId', outputId);
    const youtubeOptions = values.networkOptions.youtube;
    // A title that the author has not typed follows the asset.
    if (youtubeOptions && ['', asset?.name].includes(youtubeOptions.title)) {
      setNetworkOptions('youtube', { ...youtubeOptions, title: name });
    }
  }

  return {
    draft,
    accounts,
    sponsors,
    problems: [
      ...listFormProblems(draft, sponsors, nowMs),
      ...listPostProblems(draft, output, accounts),
    ],
    isDirty: formState.isDirty,
    isApprovalLocked: Boolean(post?.submittedAt) && post.needsApproval && !canManageTeam,
    needsNewApproval: draft.needsApproval && !isApprovalKept,
    hasSubmitFailed,
    markSubmitFailed: () => setHasSubmitFailed(true),
    parseValues: () => parseInput(createSchema, draft),
    setField,
    setNetworkOptions,
    toggleNetwork,
    setNeedsApproval,
    selectAsset,
  };
}
