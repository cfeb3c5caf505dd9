import {selectRecentComments} from '../../../components/Comment/selectRecentComments';

const createComment = (day, isUnread) => ({activeAt: `2027-01-0${day}T12:00:00Z`, isUnread});

test('newer comments to the team do not hide an unread personal one', () => {
  const personal = createComment(1, true);
  const teamComments = [4, 3, 2].map(day => createComment(day, true));
  expect(selectRecentComments([personal], teamComments)).toEqual([
    personal,
    ...teamComments.slice(0, 2),
  ]);
});

test('read comments follow their latest activity', () => {
  const [older, newer] = [createComment(1, false), createComment(2, false)];
  expect(selectRecentComments([older], [newer])).toEqual([newer, older]);
});
