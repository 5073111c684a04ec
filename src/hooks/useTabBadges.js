import { shallowEqual, useSelector } from 'react-redux';
import { selectNeedsAttention, selectPostsToReview } from '../store/selectors/posts';
import { selectRecords, selectSignedInMember } from '../store/selectors/records';

function selectTabBadges(state) {
  if (selectSignedInMember(state)?.role === 'sponsor') {
    return { ApprovalsTab: selectPostsToReview(state).length };
  }
  const posts = selectRecords(state, 'post').filter((post) => selectNeedsAttention(state, post));
  return { MediaTab: posts.length };
}

/** Returns the number of waiting items by tab name. */
export function useTabBadges() {
  return useSelector(selectTabBadges, shallowEqual);
}
