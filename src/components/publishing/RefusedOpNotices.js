import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { selectRefusedPostOps } from '../../store/selectors/posts';
import { discardOp } from '../../store/thunks/edits';
import { Button, Card, Column, Text } from '../common';

function getTitle({ entity, payload }) {
  if (entity === 'postReview') {
    return `Your ${payload.decision === 'approve' ? 'approval' : 'rejection'} wasn’t recorded`;
  }
  return entity === 'post' ? 'Your edit wasn’t saved' : 'Your request wasn’t carried out';
}

function RefusedOpNotice({ op, hasPostTitle }) {
  const dispatch = useDispatch();
  const post = useRecord('post', op.payload.postId ?? op.entityId);
  const [dismissOp] = useAction(() => dispatch(discardOp(op.key)));
  const typedText = op.payload.comment || op.payload.caption;
  return (
    <Card stripe="danger">
      <Column gap="xs" role="alert">
        <Text variant="cardTitle">{getTitle(op)}</Text>
        {hasPostTitle && post && <Text variant="secondaryStrong">{post.title}</Text>}
        <Text color="textMuted">{getErrorMessage(op.error)}</Text>
        {typedText ? <Text selectable>“{typedText}”</Text> : null}
      </Column>
      <Button isCompact variant="secondary" label="Dismiss" onPress={dismissOp} />
    </Card>
  );
}

/** Tells the user of each op that the server refused, for `postId` or for every post. */
export function RefusedOpNotices({ postId }) {
  const ops = useSelector((state) => selectRefusedPostOps(state, postId), shallowEqual);
  return ops.map((op) => <RefusedOpNotice key={op.key} op={op} hasPostTitle={!postId} />);
}
