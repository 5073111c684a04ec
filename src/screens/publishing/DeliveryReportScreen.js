import { isActiveSponsor } from '@outlap/domain/posts';
import moment from 'moment-timezone';
import { useState } from 'react';
import {
  Button,
  ChipGroup,
  DateTimeField,
  EmptyState,
  Field,
  FirstSyncGate,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollBody,
  SelectField,
  StatTile,
} from '../../components/common';
import { NetworkIconRow } from '../../components/publishing/NetworkIconRow';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { useTeamLogo } from '../../hooks/useTeamLogo';
import { createDeliveryReport } from '../../services/deliveryReport';
import { renderDeliveryReport } from '../../services/deliveryReportPage';
import { describePostTime } from '../../utils/postFormat';
import { getPhoneTimezone } from '../../utils/scheduleFormat';

const DATE_FORMAT = 'YYYY-MM-DD';
const MAX_LISTED_POST_COUNT = 20;

const PERIODS = [
  { value: 'recent', label: '30 days', getStart: (today) => today.subtract(29, 'days') },
  { value: 'year', label: 'This year', getStart: (today) => today.startOf('year') },
  { value: 'custom', label: 'Custom' },
];

function getPeriodRange(period, nowMs) {
  const { getStart } = PERIODS.find(({ value }) => value === period);
  return {
    startDate: getStart(moment(nowMs)).format(DATE_FORMAT),
    endDate: moment(nowMs).format(DATE_FORMAT),
  };
}

function PeriodFields({ range, onChange }) {
  const { clock } = useAdapters();
  const [period, setPeriod] = useState('recent');

  function selectPeriod(value) {
    setPeriod(value);
    if (value !== 'custom') {
      onChange(getPeriodRange(value, clock.now()));
    }
  }

  return (
    <>
      <Field label="Period">
        <ChipGroup label="Period" options={PERIODS} value={period} onChange={selectPeriod} />
      </Field>
      {period === 'custom' && (
        <>
          <DateTimeField
            label="From"
            value={range.startDate}
            onChange={(startDate) => onChange({ ...range, startDate })}
          />
          <DateTimeField
            label="To"
            value={range.endDate}
            error={
              range.endDate < range.startDate ? 'Pick a date on or after the first.' : undefined
            }
            onChange={(endDate) => onChange({ ...range, endDate })}
          />
        </>
      )}
    </>
  );
}

function ReportSummary({ report, isCrew, onOpenPost }) {
  const unlistedCount = report.entries.length - MAX_LISTED_POST_COUNT;
  if (report.entries.length === 0) {
    const message = `No post that ${isCrew ? report.sponsor.displayName : 'you'} approved went live in this period.`;
    return (
      <EmptyState
        icon="document-text-outline"
        tone="neutral"
        title="Nothing to report"
        message={message}
      />
    );
  }
  return (
    <>
      <Row gap="md">
        <StatTile
          tone="primary"
          label={report.entries.length === 1 ? 'Post' : 'Posts'}
          value={report.entries.length}
        />
        <StatTile
          tone="success"
          label={report.deliveryCount === 1 ? 'Live link' : 'Live links'}
          value={report.deliveryCount}
        />
      </Row>
      <ListGroup>
        {report.entries.slice(0, MAX_LISTED_POST_COUNT).map(({ post, deliveries }) => (
          <ListRow
            key={post.id}
            title={post.title}
            subtitle={describePostTime(post)}
            onPress={() => onOpenPost(post.id)}
            trailing={<NetworkIconRow networks={deliveries.map(({ network }) => network)} />}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={`${unlistedCount} more in the PDF`} titleColor="textMuted" />
        )}
      </ListGroup>
    </>
  );
}

/** The crew reports on any sponsor, past ones included. A sponsor sees only their own record. */
export function DeliveryReportScreen({ navigation }) {
  const { clock, sharing } = useAdapters();
  const team = useTeam();
  const logoUri = useTeamLogo();
  const isCrew = usePermission('media:read');
  const canInvite = usePermission('team:manage');
  const posts = useRecords('post');
  const deliveries = useRecords('delivery');
  const sponsors = useRecords('member')
    .filter(
      (member) =>
        isActiveSponsor(member) || posts.some((post) => post.sponsorMemberId === member.id),
    )
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const [sponsorId, setSponsorId] = useState();
  const [range, setRange] = useState(() => getPeriodRange('recent', clock.now()));
  const sponsor = sponsors.find(({ id }) => id === sponsorId) ?? sponsors[0];
  const report =
    sponsor &&
    createDeliveryReport({ posts, deliveries, sponsor, ...range, timezone: getPhoneTimezone() });

  const [shareReport, isSharing] = useAction(() =>
    sharing.sharePdf({
      html: String(renderDeliveryReport(report, { teamName: team.name, logoUri })),
      fileName: `Delivery report ${sponsor.displayName} ${range.startDate} to ${range.endDate}.pdf`,
    }),
  );

  const footer = report && (
    <Button
      isFlexible
      icon="share-outline"
      label="Share PDF"
      disabled={report.entries.length === 0}
      isLoading={isSharing}
      onPress={shareReport}
    />
  );
  return (
    <Screen title="Delivery report" footer={footer}>
      <FirstSyncGate>
        {report ? (
          <ScrollBody gap="lg">
            {isCrew && (
              <SelectField
                label="Sponsor"
                options={sponsors.map(({ id, displayName }) => ({ value: id, label: displayName }))}
                value={sponsor.id}
                onChange={setSponsorId}
              />
            )}
            <PeriodFields range={range} onChange={setRange} />
            <ReportSummary
              report={report}
              isCrew={isCrew}
              onOpenPost={(postId) =>
                navigation.navigate(isCrew ? 'PostDetail' : 'SponsorPost', { postId })
              }
            />
          </ScrollBody>
        ) : (
          <EmptyState
            icon="people-outline"
            title="No sponsors yet"
            message={`A report lists the posts that one sponsor approved.${canInvite ? '' : ' An owner or admin can invite one.'}`}
            action={
              canInvite && {
                label: 'Invite a sponsor',
                onPress: () => navigation.navigate('Invites'),
              }
            }
          />
        )}
      </FirstSyncGate>
    </Screen>
  );
}
