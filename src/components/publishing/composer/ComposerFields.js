import { getNetworkOptions, MAX_CAPTION_LENGTH } from '@outlap/domain/networks';
import { Column, Divider, SectionLabel, Text, TextField } from '../../common';
import { FramingPreview } from '../PostMedia';
import { PostPreview } from '../PostPreview';
import { TimingFields } from '../TimingFields';
import { ApprovalFields } from './ApprovalFields';
import { MediaField } from './MediaField';
import { NetworkNotices } from './NetworkNotices';
import { NetworkOptionFields } from './NetworkOptionFields';
import { NetworksField } from './NetworksField';

// These problems show while typing. A choice that is merely still open shows after a submit.
const IMMEDIATE_FIELDS = ['caption', 'timing'];

function CaptionField({ value, error, onChange }) {
  const isTooLong = value.length > MAX_CAPTION_LENGTH;
  return (
    <Column>
      <TextField
        label="Caption"
        placeholder="What happened on track?"
        multiline
        value={value}
        error={error}
        onChange={onChange}
      />
      <Text
        variant="caption"
        color={isTooLong ? 'danger' : 'textMuted'}
        style={{ position: 'absolute', right: 0 }}
      >
        {value.length} / {MAX_CAPTION_LENGTH}
      </Text>
    </Column>
  );
}

/** The composer's form. `composer` is the result of usePostComposer. */
export function ComposerFields({ composer, network, onSelectNetwork }) {
  const { draft, problems, hasSubmitFailed, setField } = composer;

  function getError(field, ofNetwork) {
    const problem = problems.find(
      (entry) => entry.field === field && (field === 'caption' || entry.network === ofNetwork),
    );
    return hasSubmitFailed || IMMEDIATE_FIELDS.includes(field) ? problem?.message : undefined;
  }

  return (
    <>
      <MediaField
        assetId={draft.mediaAssetId}
        output={draft.media}
        error={getError('media')}
        onChange={composer.selectAsset}
      />
      <NetworksField
        networks={draft.networks}
        problems={problems}
        error={getError('networks')}
        onToggle={(name) => {
          composer.toggleNetwork(name);
          onSelectNetwork(name);
        }}
      />
      <CaptionField
        value={draft.caption}
        error={getError('caption')}
        onChange={(caption) => setField('caption', caption)}
      />
      <ApprovalFields
        values={draft}
        sponsors={composer.sponsors}
        isLocked={composer.isApprovalLocked}
        error={getError('sponsorMemberId')}
        onToggle={composer.setNeedsApproval}
        onSelectSponsor={(memberId) => setField('sponsorMemberId', memberId)}
      />
      {network && (
        <Column gap="md">
          <SectionLabel label="Preview and settings" icon="eye-outline" />
          <PostPreview
            post={draft}
            network={network}
            flaggedNetworks={problems.map((problem) => problem.network)}
            onSelectNetwork={onSelectNetwork}
            media={<FramingPreview post={draft} network={network} />}
          >
            <Divider />
            <NetworkOptionFields
              key={network}
              network={network}
              options={getNetworkOptions(draft.networkOptions, network)}
              account={composer.accounts[network]}
              media={draft.media}
              getError={(name) => getError(name, network)}
              onChange={(options) => composer.setNetworkOptions(network, options)}
            />
          </PostPreview>
        </Column>
      )}
      <Column gap="xs">
        <SectionLabel label="When" icon="time-outline" />
        <TimingFields
          value={draft.timing}
          error={getError('timing')}
          isAwaitingApproval={composer.needsNewApproval}
          onChange={(timing) => setField('timing', timing)}
        />
      </Column>
      <NetworkNotices post={draft} />
    </>
  );
}
