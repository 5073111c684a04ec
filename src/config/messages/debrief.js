import { MAX_DRIVING_GOAL_COUNT } from '@outlap/domain/debrief';

export const debriefMessages = {
  too_many_driving_goals: `That run already has ${MAX_DRIVING_GOAL_COUNT} driving goals, which is as many as a driver can work on. Remove one, or pick a later session.`,
};
