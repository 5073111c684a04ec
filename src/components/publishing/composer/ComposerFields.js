import { getNetworkOptions, MAX_CAPTION_LENGTH } from '@outlap/domain/networks';
import { Column, Divider, SectionLabel, Text, TextField } from '../../common';
import { FramingPreview } from '../PostMedia';
import { PostPreview } from '../PostPreview';
import { TimingFields } from '../TimingFields';
import { ApprovalFields, LockedApproval } from './ApprovalFields';
import { MediaField } from './MediaField';
import { NetworkNotices } from './NetworkNotices';
import { NetworkOptionFields } from './NetworkOptionFields';
import { NetworksField } from './NetworksField';

/** An unset choice shows only after a submit, except for the hint that TikTok prescribes. */
const isShownWhileTyping = ({ field, code }) =>
  ['caption', 'timing'].includes(field) || code === 'disclosure_incomplete';

// The form's sections from top to bottom. Any other field is an option of one network.
const SECTION_NAMES = ['media', 'networks', 'caption', 'sponsorMemberId', 'options', 'timing'];

function getSectionName({ field, network }) {
  if (network && ['account', 'media'].includes(field)) {
    return 'networks';
  }
  return SECTION_NAMES.includes(field) ? field : 'options';
}

/** Returns the topmost of `problems`, with the `sectionName` that shows it. */
export function findFirstProblem(problems) {
  const getIndex = ({ sectionName }) => SECTION_NAMES.indexOf(sectionName);
  return problems
    .map((problem) => ({ ...problem, sectionName: getSectionName(problem) }))
    .sort((a, b) => getIndex(a) - getIndex(b))[0];
}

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
export function ComposerFields({ composer, network, onSelectNetwork, getSectionProps }) {
  const { draft, problems, hasSubmitFailed, setField } = composer;

  function getError(field, ofNetwork) {
    const problem = problems.find(
      (entry) => entry.field === field && (field === 'caption' || entry.network === ofNetwork),
    );
    return problem && (hasSubmitFailed || isShownWhileTyping(problem))
      ? problem.message
      : undefined;
  }

  return (
    <>
      <Column {...getSectionProps('media')}>
        <MediaField
          assetId={draft.mediaAssetId}
          output={draft.media}
          error={getError('media')}
          onChange={composer.selectAsset}
        />
      </Column>
      <Column {...getSectionProps('networks')}>
        <NetworksField
          networks={draft.networks}
          problems={problems}
          error={getError('networks')}
          onToggle={(name) => {
            composer.toggleNetwork(name);
            onSelectNetwork(name);
          }}
        />
      </Column>
      <Column {...getSectionProps('caption')}>
        <CaptionField
          value={draft.caption}
          error={getError('caption')}
          onChange={(caption) => setField('caption', caption)}
        />
      </Column>
      <Column {...getSectionProps('sponsorMemberId')}>
        {composer.isApprovalLocked ? (
          <LockedApproval
            sponsorMemberId={draft.sponsorMemberId}
            error={getError('sponsorMemberId')}
          />
        ) : (
          <ApprovalFields
            values={draft}
            sponsors={composer.sponsors}
            error={getError('sponsorMemberId')}
            onToggle={composer.setNeedsApproval}
            onSelectSponsor={(memberId) => setField('sponsorMemberId', memberId)}
          />
        )}
      </Column>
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
            <Column {...getSectionProps('options')}>
              <NetworkOptionFields
                key={network}
                network={network}
                options={getNetworkOptions(draft.networkOptions, network)}
                account={composer.accounts[network]}
                media={draft.media}
                getError={(name) => getError(name, network)}
                onChange={(options) => composer.setNetworkOptions(network, options)}
              />
            </Column>
          </PostPreview>
        </Column>
      )}
      <Column gap="xs" {...getSectionProps('timing')}>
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
