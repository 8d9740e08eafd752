import account from './account.json';
import common from './common.json';
import downloads from './downloads.json';
import errors from './errors.json';
import guides from './guides.json';
import home from './home.json';
import legal from './legal.json';
import mockExams from './mockExams.json';
import notebook from './notebook.json';
import notes from './notes.json';
import player from './player.json';
import practice from './practice.json';
import premium from './premium.json';
import profile from './profile.json';
import question from './question.json';
import reports from './reports.json';
import review from './review.json';
import search from './search.json';
import signIn from './signIn.json';
import statistics from './statistics.json';
import subjects from './subjects.json';

export const PORTUGUESE_MESSAGES = {
  account,
  common,
  downloads,
  errors,
  guides,
  home,
  legal,
  mockExams,
  notebook,
  notes,
  player,
  practice,
  premium,
  profile,
  question,
  reports,
  review,
  search,
  signIn,
  statistics,
  subjects,
};
