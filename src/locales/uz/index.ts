import auth from './auth.json';
import calls from './calls.json';
import chat from './chat.json';
import common from './common.json';
import courses from './courses.json';
import grading from './grading.json';
import help from './help.json';
import institutions from './institutions.json';
import invites from './invites.json';
import lessons from './lessons.json';
import materials from './materials.json';
import notifications from './notifications.json';
import profile from './profile.json';
import rating from './rating.json';
import settings from './settings.json';
import students from './students.json';
import tests from './tests.json';

export const uz = {
  auth,
  calls,
  chat,
  common,
  courses,
  grading,
  help,
  institutions,
  invites,
  lessons,
  materials,
  notifications,
  profile,
  rating,
  settings,
  students,
  tests,
};
