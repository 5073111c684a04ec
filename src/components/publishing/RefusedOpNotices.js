import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { selectRefusedPostOps } from '../../store/selectors/posts';
import { discardOp } from '../../store/thunks/edits';
import { Button, Card, Column, Text } from '../common';

function getTitle({ entity, payload }) {
  if (entity === 'postReview') {
    return `Your ${payload.decision === 'approve' ? 'approval' : 'rejection'} wasn’t recorded`;
  }
  return entity === 'post' ? 'Your edit wasn’t saved' : 'Your request wasn’t carried out';
}

/** Tells the user of each op that the server refused, for `postId` or for every post. */
export function RefusedOpNotices({ postId }) {
  const dispatch = useDispatch();
  const ops = useSelector((state) => selectRefusedPostOps(state, postId), shallowEqual);
  const [dismissOp] = useAction((op) => dispatch(discardOp(op.key)));

  return ops.map((op) => {
    const typedText = op.payload.comment || op.payload.caption;
    return (
      <Card key={op.key} stripe="danger">
        <Column gap="xs" role="alert">
          <Text variant="cardTitle">{getTitle(op)}</Text>
          <Text color="textMuted">{getErrorMessage(op.error)}</Text>
          {typedText ? <Text selectable>“{typedText}”</Text> : null}
        </Column>
        <Button isCompact variant="secondary" label="Dismiss" onPress={() => dismissOp(op)} />
      </Card>
    );
  });
}
