import moment from 'moment-timezone';
import { getSessionName } from '../../config/labels';
import { joinParts } from '../../utils/format';

export const formatEntryDay = ({ session, event }, format = 'D MMM') =>
  moment.tz(session.gridTime, event.timezone).format(format);

export const getEntryTitle = (entry) =>
  joinParts(getSessionName(entry.session), formatEntryDay(entry));

export const getEntrySubtitle = ({ car, driver }) =>
  joinParts(car && `No. ${car.number}`, driver?.displayName);
