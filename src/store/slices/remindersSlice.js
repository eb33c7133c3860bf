import { createSlice } from '@reduxjs/toolkit';
import { MAX_REMINDER_COUNT } from '../../domain/limits';
import { listNotificationIds } from '../../domain/reminderSchedule';
import RuleError from '../../domain/RuleError';
import { createReminderSchema } from '../../domain/schemas/reminderSchema';
import getIndexById from './getIndexById';

function addNotificationIds(reminder) {
  return { ...reminder, notificationIds: listNotificationIds(reminder) };
}

const slice = createSlice({
  name: 'reminders',
  initialState: [],
  reducers: {
    /** An upsert, unless `previousRecord` marks it as an edit. */
    reminderSaved(state, { payload: { record, previousRecord, now } }) {
      const reminder = addNotificationIds(
        createReminderSchema(now).parse(record),
      );
      if (previousRecord || state.some(({ id }) => id === reminder.id)) {
        state[getIndexById(state, reminder.id)] = reminder;
      } else if (state.length < MAX_REMINDER_COUNT) {
        state.push(reminder);
      } else {
        throw new RuleError(
          'tooManyReminders',
          `At most ${MAX_REMINDER_COUNT} reminders can be stored`,
        );
      }
    },
    reminderToggled(state, { payload: { id, enabled } }) {
      const index = getIndexById(state, id);
      state[index] = addNotificationIds({ ...state[index], enabled });
    },
    reminderDeleted(state, { payload: id }) {
      state.splice(getIndexById(state, id), 1);
    },
  },
});

export const { reminderSaved, reminderToggled, reminderDeleted } =
  slice.actions;

export default slice.reducer;
