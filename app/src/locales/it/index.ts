import account from './account.json';
import admin from './admin.json';
import auth from './auth.json';
import board from './board.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import course from './course.json';
import courseStaff from './course-staff.json';
import directory from './directory.json';
import errors from './errors.json';
import feed from './feed.json';
import member from './member.json';
import moderation from './moderation.json';
import operations from './operations.json';
import phone from './phone.json';
import points from './points.json';
import push from './push.json';
import team from './team.json';
import tools from './tools.json';
import video from './video.json';

export const messages = {
  ...account,
  ...admin,
  ...auth,
  ...board,
  ...calendar,
  ...chat,
  ...common,
  ...course,
  ...courseStaff,
  ...directory,
  ...errors,
  ...feed,
  ...member,
  ...moderation,
  ...operations,
  ...phone,
  ...points,
  ...push,
  ...team,
  ...tools,
  ...video,
};
