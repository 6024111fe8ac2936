import auth from './auth.json';
import common from './common.json';
import course from './course.json';
import courseStaff from './course-staff.json';
import errors from './errors.json';
import member from './member.json';

export const messages = { ...common, ...errors, ...auth, ...member, ...course, ...courseStaff };
