// Generated from api/openapi.json by `npm run generate`. Do not edit.

export type Account = {
  avatarUrl?: string;
  displayName: string;
  email: string;
  id: string;
  isOwner: boolean;
  role: 'member' | 'staff';
  status: 'pending' | 'approved' | 'rejected' | 'suspended';
};

export type AccountDetails = {
  activeAt?: string;
  avatarUrl?: string;
  /** Who becomes the sponsor on claiming their invitation. */
  awaitedSponsorName?: string;
  createdAt: string;
  displayName: string;
  downlineSize: number;
  email: string;
  id: string;
  isOwner: boolean;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  points: number;
  /** In percent, over all published courses. */
  progress: number;
  role: 'member' | 'staff';
  /** On how many devices. */
  signIns: number;
  sponsorId?: string;
  sponsorName?: string;
  status: 'pending' | 'approved' | 'rejected' | 'suspended';
  statusReason?: string;
};

export type ActiveDay = {
  /** In the team's time zone. */
  date: string;
  /** On that day. */
  day: number;
  /** In the 30 days up to it. */
  month: number;
  /** In the 7 days up to it. */
  week: number;
};

export type Activity = {
  items: ActiveDay[];
};

export type Applicant = {
  avatarUrl?: string;
  bio: string;
  createdAt: string;
  displayName: string;
  email: string;
  id: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  rejectReason?: string;
  sponsorName?: string;
  status: 'pending' | 'approved' | 'rejected' | 'suspended';
};

export type ApprovalInput = {
  ids: string[];
};

export type AssignedTask = {
  done: boolean;
  dueAt?: string;
  id: string;
  owner: Person;
  title: string;
};

export type Assignment = {
  comment?: string;
  grade?: number;
  id: string;
  imageKeys: string[];
  images: AssignmentImage[];
  lessonId: string;
  /** While it waits again: why it was sent back. */
  previousComment?: string;
  /** How many times it was handed in. */
  revision: number;
  status: 'submitted' | 'graded' | 'redo';
  submittedAt: string;
  text: string;
  updatedAt: string;
};

export type AssignmentAnswer = {
  /** New for each hand-in, the same when sending it again. */
  id: string;
  /** New uploads, and the keys of earlier images to keep. */
  imageKeys?: string[];
  text: string;
};

export type AssignmentImage = {
  key: string;
  thumbnailUrl: string;
  url: string;
};

export type Attention = {
  avatarUrl?: string;
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  id: string;
  isStaff?: boolean;
  /** Most urgent first, and one of each reason. */
  signals: Signal[];
};

export type AuditEntry = {
  actor: AuditPerson;
  at: string;
  /** The action, status, state or role that the request chose. */
  choice?: string;
  /** How many people it concerned. */
  count?: number;
  id: string;
  /** False while the action runs, and where a failure leaves open whether it took effect. */
  isConfirmed: boolean;
  kind: 'change' | 'removal' | 'download';
  member?: AuditPerson;
  /** Its id in this document. */
  operation: string;
  /** The sponsor that the member was given. */
  sponsorName?: string;
  /** What the item was called then, or the name on an invitation that is still open. */
  title?: string;
};

export type AuditPerson = {
  displayName?: string;
  id?: string;
};

export type BackupStatus = {
  /** Present when the last try failed. */
  failedAt?: string;
  failure?: 'no_room' | 'no_place' | 'no_program' | 'other';
  isDaily: boolean;
  /** They go to a bucket or to another disk than the data's. */
  isElsewhere: boolean;
  /** The caller is the owner, and has never been shown the recovery key. */
  isKeyUnseen: boolean;
  /** The last one is more than two days old. */
  isOverdue: boolean;
  /** The owner asked for one, which has not ended yet. */
  isRequested: boolean;
  /** Files that the last one could not find on the server. */
  lostFiles: number;
  succeededAt?: string;
};

export type Badges = {
  /** 0 except for staff. */
  approvals: number;
  messages: number;
  notifications: number;
  /** 0 except for staff. */
  reports: number;
  /** 0 except for staff. */
  submissions: number;
};

export type BoardOrder = {
  ids: string[];
};

export type CalendarEvent = {
  booked: boolean;
  description: string;
  endsAt: string;
  id: string;
  kind: 'meeting' | 'live';
  /** Rises with each change. */
  revision: number;
  startsAt: string;
  state: 'scheduled' | 'cancelled' | 'removed';
  title: string;
  videoLink: string;
  /** The date belongs to a series. */
  weekly: boolean;
};

export type CaptionTrack = {
  cueCount: number;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
};

export type Captions = {
  /** In the order of their start. */
  cues: Cue[];
};

export type Case = {
  author: Person;
  authorStatus: 'pending' | 'approved' | 'rejected' | 'suspended';
  /** Absent once its author has deleted it. */
  current?: CurrentItem;
  id: string;
  /** The first 20. */
  reports: Report[];
  /** How often staff have acted against the author. */
  sanctions: number;
  status: 'open' | 'actioned' | 'dismissed';
  targetId: string;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
};

export type CaseSummary = {
  author: Person;
  excerpt: string;
  id: string;
  openedAt: string;
  reasons: ('income_claim' | 'health_claim' | 'spam' | 'harassment' | 'inappropriate' | 'other' | 'word_list')[];
  reporters: number;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
};

export type Certificate = {
  courseId: string;
  /** The course's title when it was issued. */
  courseTitle: string;
  /** The member's name when it was issued. */
  displayName: string;
  id: string;
  issuedAt: string;
  serial: string;
  teamName: string;
  /** The public check page, for the QR code. */
  verifyUrl: string;
};

export type CertificateFacts = {
  /** The course's title when it was issued. */
  courseTitle: string;
  /** The member's name when it was issued. */
  displayName: string;
  issuedAt: string;
};

export type ClaimInput = {
  /** Must be true. */
  acceptRules: boolean;
  displayName: string;
  email: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  password: string;
  /** The fragment of the link. */
  token: string;
  /** Keep the refresh token in a cookie, as a browser should. */
  useCookie?: boolean;
};

export type Comment = {
  author: Person;
  createdAt: string;
  edited?: boolean;
  id: string;
  mentions?: Mention[];
  postId: string;
  text: string;
  /** Only its author sees what is not shown. */
  visibility: 'shown' | 'review' | 'hidden';
};

export type CommentEdit = {
  /** A member counts when the text holds @ and their name. */
  mentionIds?: string[];
  /** Send a text that matches the word list. It then waits for review. */
  sendAnyway?: boolean;
  text: string;
};

export type Completion = {
  /** Those who hold its certificate. */
  finished: number;
  id: string;
  started: number;
  title: string;
};

export type Contact = {
  id: string;
  name: string;
  nextContactAt?: string;
  note?: string;
  phone?: string;
  status: 'new' | 'in_touch' | 'follow_up';
};

export type ContactDraft = {
  name: string;
  nextContactAt?: string;
  note?: string;
  phone?: string;
  /** new, unless given. */
  status?: 'new' | 'in_touch' | 'follow_up';
};

export type ContactImport = {
  added: number;
  /** The first columns that held something and were not read. */
  ignoredColumns: string[];
  /** How many are left out: those past 200 duplicates and 200 others. */
  moreRemarks: number;
  /** By line, with duplicates last. */
  remarks: ImportRemark[];
  skipped: number;
};

export type Conversation = {
  id: string;
  /** Whether I have blocked the other member. */
  isBlocked: boolean;
  /** False when no message can be sent. */
  isOpen: boolean;
  /** Absent once their account is deleted. */
  peer?: Person;
  /** The position up to which the other member has read. */
  peerReadUpTo: number;
  unread: number;
};

export type ConversationInput = {
  memberId: string;
};

export type ConversationSummary = {
  id: string;
  /** Whether I sent the last message. */
  isMine: boolean;
  /** Whether the last message was read. */
  isRead: boolean;
  lastMessageAt: string;
  /** Absent once their account is deleted. */
  peer?: Person;
  /** The start of the last message. */
  preview: string;
  unread: number;
};

export type Course = {
  canReview: boolean;
  completedCount: number;
  /** A thumbnail, except in a course's own page. */
  coverUrl?: string;
  description: string;
  hasCertificate: boolean;
  id: string;
  lessonCount: number;
  lessons: LessonSummary[];
  myReview?: OwnReview;
  /** The first unfinished lesson. */
  nextLesson?: LessonSummary;
  /** Percent, rounded down. */
  progress: number;
  /** The average of the stars to one decimal. Absent without reviews. */
  rating?: number;
  reviewCount: number;
  started: boolean;
  title: string;
};

export type CourseEdit = {
  coverKey?: string;
  description?: string;
  title: string;
  /** The version that the editor started from. */
  version: number;
};

export type CourseMember = {
  avatarUrl?: string;
  displayName: string;
  id: string;
};

export type CourseProgress = {
  hasCertificate: boolean;
  id: string;
  /** By me. */
  isRecommended: boolean;
  /** Its title. */
  nextLesson?: string;
  progress: number;
  title: string;
};

export type CourseSummary = {
  completedCount: number;
  /** A thumbnail, except in a course's own page. */
  coverUrl?: string;
  hasCertificate: boolean;
  id: string;
  lessonCount: number;
  /** Percent, rounded down. */
  progress: number;
  /** The average of the stars to one decimal. Absent without reviews. */
  rating?: number;
  reviewCount: number;
  started: boolean;
  title: string;
};

export type Cue = {
  end: number;
  /** In seconds. */
  start: number;
  /** Plain text, on one line or more. */
  text: string;
};

export type CurrentCourse = {
  completedCount: number;
  /** A thumbnail, except in a course's own page. */
  coverUrl?: string;
  hasCertificate: boolean;
  id: string;
  lessonCount: number;
  /** What the next lesson waits for. */
  missing: 'mark_done' | 'quiz' | 'assignment' | 'grade' | 'redo';
  nextLesson: LessonSummary;
  /** Percent, rounded down. */
  progress: number;
  /** The average of the stars to one decimal. Absent without reviews. */
  rating?: number;
  reviewCount: number;
  started: boolean;
  title: string;
};

export type CurrentItem = {
  imageUrl?: string;
  text: string;
  visibility: 'shown' | 'review' | 'hidden';
};

export type Dashboard = {
  approvals: Queue;
  /** The places that nobody has claimed yet. */
  invitations: number;
  /** The approved ones. */
  members: number;
  reports: Queue;
  submissions: Queue;
};

export type Decision = {
  action: 'dismiss' | 'hide' | 'restore' | 'warn' | 'suspend' | 'reinstate' | 'hide_all' | 'restore_all';
  createdAt: string;
  hidesItem: boolean;
  id: string;
  reason: string;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
  /** The item as it was. */
  text: string;
};

export type DecisionInput = {
  action: 'dismiss' | 'hide' | 'restore' | 'warn' | 'suspend' | 'reinstate' | 'hide_all' | 'restore_all';
  /** Hide the item too when warning or suspending. */
  alsoHide?: boolean;
  /** The decision is refused if a colleague has closed this case. */
  caseId?: string;
  id: string;
  /** The member reads it. Needed to hide, warn or suspend. */
  reason?: string;
  targetId: string;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
};

export type DeletionInput = {
  password: string;
};

export type Device = {
  /** Empty for the phone app, and when unknown. */
  browser: string;
  id: string;
  isCurrent: boolean;
  /** To within 15 minutes. */
  lastUsedAt: string;
  signedInAt: string;
  /** Such as Android or Windows. Empty when unknown. */
  system: string;
};

export type DiskStatus = {
  freeBytes: number;
  isLow: boolean;
  totalBytes: number;
};

export type DueContacts = {
  dueCount: number;
  /** The first of them. */
  items: Contact[];
};

export type Earning = {
  count: number;
  points: number;
  reason: 'lesson' | 'certificate' | 'post' | 'like';
};

export type EmailChange = {
  email: string;
  password: string;
};

export type EmailConfirmation = {
  code: string;
};

export type EmailOutcome = {
  /** True when a code was sent to the new address. False when the change is made. */
  needsCode: boolean;
};

export type ApiErrorBody = {
  code:
    | 'already_decided'
    | 'already_graded'
    | 'already_set_up'
    | 'already_uploaded'
    | 'archived'
    | 'bad_invitation'
    | 'bad_setup_link'
    | 'cannot_own_team'
    | 'cannot_suspend_staff'
    | 'conflict'
    | 'contacts_full'
    | 'conversation_closed'
    | 'course_full'
    | 'course_not_started'
    | 'damaged_video'
    | 'disk_full'
    | 'edited_meanwhile'
    | 'empty_file'
    | 'event_closed'
    | 'event_edited'
    | 'forbidden'
    | 'hand_over_first'
    | 'internal'
    | 'invalid'
    | 'invitation_expired'
    | 'last_published_lesson'
    | 'lesson_locked'
    | 'link_expired'
    | 'malformed'
    | 'no_assignment'
    | 'no_ffmpeg'
    | 'no_header'
    | 'no_mail_server'
    | 'no_member_header'
    | 'no_published_lesson'
    | 'not_by_staff'
    | 'not_found'
    | 'not_text'
    | 'quiz_changed'
    | 'quiz_first'
    | 'rate_limited'
    | 'reset_by_mail'
    | 'several_sheets'
    | 'sponsor_loop'
    | 'submission_changed'
    | 'suspended'
    | 'too_large'
    | 'too_many_pixels'
    | 'too_many_rows'
    | 'too_slow'
    | 'unauthorized'
    | 'unavailable'
    | 'unreadable_captions'
    | 'unreadable_pdf'
    | 'unreadable_picture'
    | 'unreadable_video'
    | 'unsupported_type'
    | 'update_required'
    | 'video_interrupted'
    | 'video_source_missing'
    | 'video_timed_out'
    | 'video_too_long'
    | 'watched_words'
    | 'word_list_full'
    | 'workbook'
    | 'wrong_credentials'
    | 'wrong_size';
  fields?: FieldError[];
  /** Seconds to wait before trying again. */
  retryAfter?: number;
};

export type EventEdit = {
  edited: EventFields;
  /** Also change the later dates of the series, except in what was changed on one of them alone. */
  following?: boolean;
  /** The fields as they were read. If one that is edited has changed since, the answer is event_edited. */
  loaded: EventFields;
};

export type EventFields = {
  /** Such as 2027-03-23, in timeZone. */
  date: string;
  description?: string;
  kind: 'meeting' | 'live';
  minutes: number;
  /** Such as 20:00, in timeZone. A time that the clocks skip starts that much later; one that they repeat is the first. */
  time: string;
  /** An IANA name. By default, the team's. */
  timeZone?: string;
  title: string;
  /** https, with a host and no credentials. */
  videoLink: string;
};

export type EventStateChange = {
  /** Also the later dates of the series. Those that were removed stay so. */
  following?: boolean;
  state: 'scheduled' | 'cancelled' | 'removed';
};

export type ExportLink = {
  /** Works for 5 minutes, while this device stays signed in. */
  url: string;
};

export type FieldError = {
  code:
    | 'bad_code'
    | 'bad_email'
    | 'bad_link'
    | 'bad_timing'
    | 'bad_upload'
    | 'bad_value'
    | 'duplicate'
    | 'email_taken'
    | 'no_level_at_zero'
    | 'out_of_range'
    | 'password_common'
    | 'password_pattern'
    | 'password_personal'
    | 'required'
    | 'too_few'
    | 'too_long'
    | 'too_many'
    | 'too_short'
    | 'unclosed_quote'
    | 'unfinished_card'
    | 'unknown_sponsor'
    | 'wrong_password';
  field: string;
};

export type Folder = {
  id: string;
  name: string;
};

export type FolderName = {
  name: string;
};

export type FolderSummary = {
  /** The thumbnail of its first image. */
  coverUrl?: string;
  id: string;
  name: string;
  resourceCount: number;
};

export type FollowNote = {
  createdAt: string;
  id: string;
  text: string;
};

export type FollowUp = {
  avatarUrl?: string;
  courses: CourseProgress[];
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  id: string;
  isStaff?: boolean;
  joinedAt: string;
  /** In the team's zone. */
  lastActiveDay: string;
  progress: number;
  signals: Signal[];
};

export type ForgotInput = {
  email: string;
};

export type Funnel = {
  lessons: FunnelStep[];
  started: number;
};

export type FunnelStep = {
  awaitingGrade: number;
  completed: number;
  /** How many fewer completed it than the lesson before, or than started the course. */
  dropOff: number;
  id: string;
  title: string;
};

export type Goal = {
  /** May pass the target. */
  current: number;
  deadline: string;
  id: string;
  target: number;
  title: string;
};

export type GoalFields = {
  /** Left out, an edit keeps the count, and so the steps made elsewhere. */
  current?: number;
  deadline: string;
  target: number;
  title: string;
};

export type GoalStep = {
  id: string;
};

export type Grading = {
  /** Required with redo. */
  comment?: string;
  grade?: number;
  /** The revision that the grader read. */
  revision: number;
  status: 'graded' | 'redo';
};

export type HandOverInput = {
  memberId: string;
  /** The present owner's. */
  password: string;
};

export type Home = {
  /** The most urgent few. */
  attention: PageAttention;
  /** The latest few. */
  certificates: Certificate[];
  contacts: DueContacts;
  /** The unfinished course last worked on, or else a first one to start. Absent when none is left. */
  currentCourse?: CurrentCourse;
  nextEvent?: CalendarEvent;
  recommendations: Recommendation[];
  standing: Standing;
  tasks: OpenTasks;
};

export type ImportFinding = {
  cause:
    | 'sponsor_loop'
    | 'unknown_sponsor'
    | 'bad_email'
    | 'no_name'
    | 'extra_cells'
    | 'sponsor_left_out'
    | 'duplicate'
    | 'unknown_language'
    | 'shortened'
    | 'already_member'
    | 'already_invited';
  count: number;
  /** The first 200. */
  lines: ImportLine[];
  skipped: boolean;
};

export type ImportLine = {
  email: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  line: number;
  name: string;
  /** The first of two duplicates, the next in a loop, or the one that holds a branch back. */
  otherLine?: number;
  sponsorEmail: string;
};

export type ImportRemark = {
  cause:
    | 'duplicate'
    | 'no_name_or_phone'
    | 'extra_cells'
    | 'rounded_phone'
    | 'shortened'
    | 'unclear_date'
    | 'unknown_status';
  line: number;
  name?: string;
  skipped: boolean;
};

export type Invitation = {
  displayName: string;
  email: string;
  expiresAt: string;
  id: string;
  isExpired: boolean;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  mail: 'none' | 'queued' | 'sent' | 'failed';
  sponsorName?: string;
};

export type InvitationCounts = {
  /** Whether there is a mail server. */
  byMail: boolean;
  expired: number;
  /** Working links whose email waits to go out. */
  queued: number;
  total: number;
  /** Working links whose email failed, or was never asked for. */
  unsent: number;
};

export type InvitationLink = {
  url: string;
};

export type InvitationToken = {
  /** The fragment of the link. */
  token: string;
};

export type InvitedPerson = {
  displayName: string;
  email: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  sponsorName?: string;
};

export type IssuedCode = {
  issuedAt: string;
  /** Empty once that account is deleted. */
  issuerName: string;
  usedAt?: string;
};

export type IssuedCodes = {
  items: IssuedCode[];
};

export type Leader = {
  /** Absent for someone whom I cannot see. */
  member?: Person;
  points: number;
  rank: number;
};

export type Leaderboard = {
  /** The first 20 who have points. */
  items: Leader[];
  /** Absent for staff. */
  mine?: Score;
};

export type Lesson = {
  /** What I handed in. */
  assignment?: Assignment;
  /** Markdown. */
  body?: string;
  completed: boolean;
  course: CourseSummary;
  courseId: string;
  hasAssignment?: boolean;
  hasQuiz?: boolean;
  id: string;
  /** What the assignment asks for. */
  instructions?: string;
  locked: boolean;
  /** Absent when the lesson is completed or locked. */
  missing?: 'mark_done' | 'quiz' | 'assignment' | 'grade' | 'redo';
  /** The lesson that follows, or after the last, one left unfinished. */
  nextLesson?: LessonSummary;
  /** From 1, among the published lessons. */
  order: number;
  quiz?: Quiz;
  title: string;
  videoUrl?: string;
};

export type LessonEdit = {
  /** Markdown. */
  body?: string;
  /** With instructions, the lesson has an assignment. */
  instructions?: string;
  /** With questions, the lesson has a quiz. */
  questions?: QuestionDraft[];
  title: string;
  /** The version that the editor started from. */
  version: number;
};

export type LessonSummary = {
  completed: boolean;
  hasAssignment: boolean;
  hasQuiz: boolean;
  hasVideo: boolean;
  id: string;
  locked: boolean;
  /** From 1, among the published lessons. */
  order: number;
  title: string;
  videoSeconds?: number;
};

export type Level = {
  id: string;
  minPoints: number;
  name: string;
};

export type LevelList = {
  items: Level[];
  /** Send back the one that was read, and someone else's save in between is refused. */
  revision?: string;
};

export type ListedMember = {
  avatarUrl?: string;
  /** Its start. */
  bio: string;
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  id: string;
  isStaff?: boolean;
};

export type LoggedDecision = {
  action: 'dismiss' | 'hide' | 'restore' | 'warn' | 'suspend' | 'reinstate' | 'hide_all' | 'restore_all';
  createdAt: string;
  hidesItem: boolean;
  id: string;
  member: Person;
  reason: string;
  staffName?: string;
  targetId: string;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
  /** The item as it was. */
  text: string;
  /** The actions that would lift what still stands of it. */
  undo: ('dismiss' | 'hide' | 'restore' | 'warn' | 'suspend' | 'reinstate' | 'hide_all' | 'restore_all')[];
};

export type Me = {
  avatarUrl?: string;
  bio: string;
  createdAt: string;
  displayName: string;
  email: string;
  id: string;
  isOwner: boolean;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  points: number;
  /** The reason for a rejection or a suspension. */
  rejectReason?: string;
  role: 'member' | 'staff';
  sponsorCode: string;
  sponsorId?: string;
  sponsorName?: string;
  status: 'pending' | 'approved' | 'rejected' | 'suspended';
  visibility: 'shown' | 'review' | 'hidden';
};

export type MemberImport = {
  /** The gravest first. */
  findings: ImportFinding[];
  /** Whether a column of sponsors was found. */
  hasSponsors: boolean;
  /** The first columns that held something and were not read. */
  ignoredColumns: string[];
  invited: number;
  /** The first few who are invited. */
  sample: ImportLine[];
  skipped: number;
};

export type Mention = {
  id: string;
  /** As it follows the @ in the text. */
  name: string;
};

export type Message = {
  createdAt: string;
  id: string;
  /** Its place in the conversation, from 1. */
  position: number;
  readAt?: string;
  senderId: string;
  text: string;
  visibility: 'shown' | 'review' | 'hidden';
};

export type MessageInput = {
  id: string;
  text: string;
};

export type MyTeam = {
  /** Opens sign-up with my code filled in. */
  inviteUrl: string;
  /** Of my downline, ten levels deep. */
  size: number;
  sponsor?: Person;
  sponsorCode: string;
};

export type NewComment = {
  id: string;
  /** A member counts when the text holds @ and their name. */
  mentionIds?: string[];
  /** Send a text that matches the word list. It then waits for review. */
  sendAnyway?: boolean;
  text: string;
};

export type NewContact = {
  id: string;
  name: string;
  nextContactAt?: string;
  note?: string;
  phone?: string;
  /** new, unless given. */
  status?: 'new' | 'in_touch' | 'follow_up';
};

export type NewCourse = {
  coverKey?: string;
  description?: string;
  id: string;
  title: string;
};

export type NewEvent = {
  /** Such as 2027-03-23, in timeZone. */
  date: string;
  description?: string;
  id: string;
  kind: 'meeting' | 'live';
  minutes: number;
  /** Such as 20:00, in timeZone. A time that the clocks skip starts that much later; one that they repeat is the first. */
  time: string;
  /** An IANA name. By default, the team's. */
  timeZone?: string;
  title: string;
  /** https, with a host and no credentials. */
  videoLink: string;
  /** How many dates, a week apart. By default, one. */
  weeks?: number;
};

export type NewGoal = {
  /** Left out, an edit keeps the count, and so the steps made elsewhere. */
  current?: number;
  deadline: string;
  id: string;
  target: number;
  title: string;
};

export type NewLesson = {
  /** Markdown. */
  body?: string;
  id: string;
  /** With instructions, the lesson has an assignment. */
  instructions?: string;
  /** With questions, the lesson has a quiz. */
  questions?: QuestionDraft[];
  title: string;
};

export type NewNote = {
  id: string;
  text: string;
};

export type NewPost = {
  id: string;
  imageKey?: string;
  /** A member counts when the text holds @ and their name. */
  mentionIds?: string[];
  /** For staff: pin it as an announcement. */
  pinned?: boolean;
  /** Send a text that matches the word list. It then waits for review. */
  sendAnyway?: boolean;
  text: string;
};

export type NewPostCount = {
  /** It stops at 99. */
  count: number;
};

export type NewResource = {
  id: string;
  /** An upload with the purpose board_image or board_pdf. */
  key?: string;
  kind: 'image' | 'link' | 'pdf' | 'text';
  text?: string;
  title: string;
  /** https, with a host and no credentials. */
  url?: string;
};

export type NewTask = {
  done?: boolean;
  dueAt?: string;
  id: string;
  title: string;
};

export type NewVideo = {
  /** Names this file. The same id goes on with its upload, or retries it after a failure. */
  id: string;
  name: string;
  /** In bytes: at most 4 GiB. */
  size: number;
};

export type NoteText = {
  text: string;
};

export type Notification = {
  actorName?: string;
  createdAt: string;
  id: string;
  outcome?:
    | 'approved'
    | 'rejected'
    | 'graded'
    | 'redo'
    | 'warned'
    | 'hidden'
    | 'restored'
    | 'reinstated'
    | 'changed'
    | 'cancelled'
    | 'day_ahead'
    | 'soon';
  read: boolean;
  subject?: string;
  targetId: string;
  type:
    | 'approval'
    | 'grade'
    | 'certificate'
    | 'announcement'
    | 'warning'
    | 'event'
    | 'signup'
    | 'submission'
    | 'report'
    | 'reply'
    | 'mention'
    | 'message'
    | 'task'
    | 'recommendation'
    | 'recruit';
};

export type OpenTasks = {
  /** The first few, by due date. */
  items: Task[];
  openCount: number;
};

export type Ordering = {
  /** These swap places to stand in this order. Any left out stay where they are. */
  ids: string[];
};

export type OwnReview = {
  createdAt: string;
  edited: boolean;
  id: string;
  stars: number;
  text: string;
  visibility: 'shown' | 'review' | 'hidden';
};

export type PageAccount = {
  items: Account[];
  nextCursor?: string;
};

export type PageApplicant = {
  items: Applicant[];
  nextCursor?: string;
};

export type PageAssignedTask = {
  items: AssignedTask[];
  nextCursor?: string;
};

export type PageAttention = {
  items: Attention[];
  nextCursor?: string;
};

export type PageAuditEntry = {
  items: AuditEntry[];
  nextCursor?: string;
};

export type PageCalendarEvent = {
  items: CalendarEvent[];
  nextCursor?: string;
};

export type PageCaseSummary = {
  items: CaseSummary[];
  nextCursor?: string;
};

export type PageCertificate = {
  items: Certificate[];
  nextCursor?: string;
};

export type PageComment = {
  items: Comment[];
  nextCursor?: string;
};

export type PageCompletion = {
  items: Completion[];
  nextCursor?: string;
};

export type PageContact = {
  items: Contact[];
  nextCursor?: string;
};

export type PageConversationSummary = {
  items: ConversationSummary[];
  nextCursor?: string;
};

export type PageCourseSummary = {
  items: CourseSummary[];
  nextCursor?: string;
};

export type PageDevice = {
  items: Device[];
  nextCursor?: string;
};

export type PageFolderSummary = {
  items: FolderSummary[];
  nextCursor?: string;
};

export type PageFollowNote = {
  items: FollowNote[];
  nextCursor?: string;
};

export type PageGoal = {
  items: Goal[];
  nextCursor?: string;
};

export type PageInvitation = {
  items: Invitation[];
  nextCursor?: string;
};

export type PageListedMember = {
  items: ListedMember[];
  nextCursor?: string;
};

export type PageLoggedDecision = {
  items: LoggedDecision[];
  nextCursor?: string;
};

export type PageMessage = {
  items: Message[];
  nextCursor?: string;
};

export type PageNotification = {
  items: Notification[];
  nextCursor?: string;
};

export type PagePerson = {
  items: Person[];
  nextCursor?: string;
};

export type PagePointDay = {
  items: PointDay[];
  nextCursor?: string;
};

export type PagePost = {
  items: Post[];
  nextCursor?: string;
};

export type PageRecruit = {
  items: Recruit[];
  nextCursor?: string;
};

export type PageResource = {
  items: Resource[];
  nextCursor?: string;
};

export type PageReview = {
  items: Review[];
  nextCursor?: string;
};

export type PageStaffCourseSummary = {
  items: StaffCourseSummary[];
  nextCursor?: string;
};

export type PageSubmission = {
  items: Submission[];
  nextCursor?: string;
};

export type PageTask = {
  items: Task[];
  nextCursor?: string;
};

export type PasswordChange = {
  currentPassword: string;
  password: string;
};

export type Person = {
  avatarUrl?: string;
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  id: string;
  isStaff?: boolean;
};

export type PhoneInput = {
  token: string;
};

export type Playback = {
  captions: ('fr' | 'en' | 'de' | 'it' | 'ar')[];
  height: number;
  id: string;
  /** The second at which to go on. */
  position: number;
  posterUrl: string;
  seconds: number;
  /** Up to 360p. */
  smallUrl: string;
  /** Up to 720p. */
  url: string;
  width: number;
};

export type PointDay = {
  day: string;
  earnings: Earning[];
};

export type Post = {
  /** It is or was pinned. */
  announcement?: boolean;
  author: Person;
  commentCount: number;
  createdAt: string;
  edited?: boolean;
  id: string;
  imageUrl?: string;
  likeCount: number;
  liked: boolean;
  mentions?: Mention[];
  pinned?: boolean;
  text: string;
  /** Only its author sees what is not shown. */
  visibility: 'shown' | 'review' | 'hidden';
};

export type PostEdit = {
  /** Absent keeps the picture, and empty removes it. */
  imageKey?: string;
  /** A member counts when the text holds @ and their name. */
  mentionIds?: string[];
  /** Send a text that matches the word list. It then waits for review. */
  sendAnyway?: boolean;
  text: string;
};

export type Profile = {
  avatarUrl?: string;
  bio: string;
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  id: string;
  isStaff?: boolean;
  joinedAt: string;
  level: Level;
  points: number;
};

export type ProfileInput = {
  /** The key of an upload. An empty one removes the avatar. */
  avatarKey?: string;
  bio?: string;
  displayName?: string;
  language?: 'fr' | 'en' | 'de' | 'it' | 'ar';
};

export type PushSettings = {
  /** Whether this server sends push notifications. */
  available: boolean;
  /** Whether a push shows a message's text. */
  preview: boolean;
  topics: TopicSwitch[];
};

export type QuestionDraft = {
  correctIndex: number;
  options: string[];
  prompt: string;
};

export type Queue = {
  oldestAt?: string;
  waiting: number;
};

export type Quiz = {
  attemptCount: number;
  bestScore: number;
  /** Percent. */
  passMark: number;
  /** Whether any of my attempts passed. */
  passed: boolean;
  questions: QuizQuestion[];
  /** Goes back with the answers. */
  version: number;
};

export type QuizAnswers = {
  /** The index of the chosen option, for each question in order. */
  answers: number[];
  /** New for each attempt, the same when sending it again. */
  id: string;
  version: number;
};

export type QuizQuestion = {
  id: string;
  options: string[];
  prompt: string;
};

export type QuizResult = {
  /** Only when this attempt passed. */
  correctIndexes?: number[];
  /** The lesson after this attempt. */
  lesson: Lesson;
  passed: boolean;
  /** Percent, rounded down. */
  score: number;
};

export type ReadInput = {
  /** The position of the newest message seen. */
  upTo: number;
};

export type Recommendation = {
  courseId: string;
  leader: Person;
  title: string;
};

export type RecommendationInput = {
  courseId: string;
  memberIds: string[];
};

export type Recommendations = {
  items: Recommendation[];
};

export type Recovery = {
  /** False when the code comes from the team's owner. */
  byMail: boolean;
};

export type RecoveryKey = {
  key: string;
};

export type RecoveryKeyInput = {
  password: string;
};

export type Recruit = {
  avatarUrl?: string;
  /** 1 for my own recruits. */
  depth: number;
  /** Absent when the profile is blocked, reported or hidden. */
  displayName?: string;
  /** Within my ten levels. */
  hasRecruits: boolean;
  id: string;
  isStaff?: boolean;
  /** Over all published courses. Absent for someone who is blocked or suspended, and so cannot be followed. */
  progress?: number;
};

export type RefreshInput = {
  refreshToken?: string;
  useCookie?: boolean;
};

export type RejectionInput = {
  reason: string;
};

export type Removal = {
  /** False when it held no progress and was erased. */
  archived: boolean;
};

export type RenewalInput = {
  /** Absent keeps the present one. */
  email?: string;
};

export type Report = {
  createdAt: string;
  /** For word_list, the phrases found. */
  details?: string;
  id: string;
  /** A data URL. */
  imageUrl?: string;
  reason: 'income_claim' | 'health_claim' | 'spam' | 'harassment' | 'inappropriate' | 'other' | 'word_list';
  reporterName?: string;
  text: string;
};

export type ReportInput = {
  details?: string;
  /** Any but word_list. */
  reason: 'income_claim' | 'health_claim' | 'spam' | 'harassment' | 'inappropriate' | 'other' | 'word_list';
  targetId: string;
  targetType: 'post' | 'comment' | 'review' | 'message' | 'profile';
};

export type ResetCode = {
  code: string;
  expiresAt: string;
};

export type ResetCodeInput = {
  memberId: string;
  /** The owner's own. */
  password: string;
};

export type ResetInput = {
  code: string;
  email: string;
  password: string;
  /** Keep the refresh token in a cookie, as a browser should. */
  useCookie?: boolean;
};

export type Resource = {
  folderId: string;
  id: string;
  kind: 'image' | 'link' | 'pdf' | 'text';
  /** A ready-made text. {name} stands for the person it is sent to. */
  text?: string;
  thumbnailUrl?: string;
  title: string;
  /** A link's address, or a signed link to an image or a PDF. */
  url?: string;
};

export type ResourceEdit = {
  /** Moves it to the end of that folder. */
  folderId?: string;
  /** For a text. */
  text?: string;
  title?: string;
  /** For a link. */
  url?: string;
};

export type Review = {
  author: Person;
  createdAt: string;
  edited: boolean;
  id: string;
  mine: boolean;
  stars: number;
  text: string;
  visibility: 'shown' | 'review' | 'hidden';
};

export type ReviewDraft = {
  /** An existing review keeps its own id. */
  id: string;
  stars: number;
  text?: string;
};

export type RoleInput = {
  role: 'member' | 'staff';
};

export type Score = {
  points: number;
  rank: number;
};

export type ServerStatus = {
  backup: BackupStatus;
  /** The disk of the data folder. */
  disk?: DiskStatus;
};

export type SetUpInput = {
  displayName: string;
  email: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  password: string;
  teamName: string;
  /** An IANA name, such as Europe/Paris. */
  timeZone: string;
  /** The fragment of the set-up link. */
  token: string;
  /** Keep the refresh token in a cookie, as a browser should. */
  useCookie?: boolean;
};

export type SignInInput = {
  email: string;
  password: string;
  /** Keep the refresh token in a cookie, as a browser should. */
  useCookie?: boolean;
};

export type SignOutInput = {
  refreshToken?: string;
  useCookie?: boolean;
};

export type SignUpInput = {
  /** Must be true. */
  acceptRules: boolean;
  displayName: string;
  email: string;
  language: 'fr' | 'en' | 'de' | 'it' | 'ar';
  password: string;
  sponsorCode?: string;
  /** Keep the refresh token in a cookie, as a browser should. */
  useCookie?: boolean;
};

export type Signal = {
  reason: 'stuck' | 'overdue' | 'new' | 'certificate' | 'not_started' | 'away';
  /** The title of the lesson, task or course. */
  subject?: string;
};

export type Sponsor = {
  displayName: string;
};

export type SponsorInput = {
  /** Absent for none. */
  sponsorId?: string;
};

export type StaffCourse = {
  certificateCount: number;
  coverKey?: string;
  /** A thumbnail, except in a course's own page. */
  coverUrl?: string;
  description: string;
  id: string;
  /** Drafts included. */
  lessonCount: number;
  lessons: StaffLessonSummary[];
  /** Sorts the courses. It can have gaps. */
  order: number;
  published: boolean;
  rating?: number;
  reviewCount: number;
  startedCount: number;
  state: 'draft' | 'published' | 'archived';
  title: string;
  version: number;
};

export type StaffCourseSummary = {
  certificateCount: number;
  /** A thumbnail, except in a course's own page. */
  coverUrl?: string;
  id: string;
  /** Drafts included. */
  lessonCount: number;
  /** Sorts the courses. It can have gaps. */
  order: number;
  published: boolean;
  rating?: number;
  reviewCount: number;
  startedCount: number;
  state: 'draft' | 'published' | 'archived';
  title: string;
};

export type StaffEvent = {
  bookingCount: number;
  fields: EventFields;
  /** Later dates belong to the same series. */
  hasFollowing: boolean;
  id: string;
};

export type StaffLesson = {
  /** Markdown. */
  body?: string;
  courseId: string;
  id: string;
  /** With instructions, the lesson has an assignment. */
  instructions?: string;
  published: boolean;
  /** With questions, the lesson has a quiz. */
  questions?: QuestionDraft[];
  state: 'draft' | 'published' | 'archived';
  title: string;
  version: number;
};

export type StaffLessonSummary = {
  hasAssignment: boolean;
  hasQuiz: boolean;
  hasVideo: boolean;
  id: string;
  published: boolean;
  state: 'draft' | 'published' | 'archived';
  title: string;
};

export type StaffVideo = {
  captions: CaptionTrack[];
  /** What members watch. */
  current?: UploadedVideo;
  /** Takes its place once it is ready. */
  next?: UploadedVideo;
};

export type Standing = {
  level: Level;
  nextLevel?: Level;
  points: number;
};

export type Submission = {
  author: CourseMember;
  comment?: string;
  courseId: string;
  courseTitle: string;
  grade?: number;
  id: string;
  imageKeys: string[];
  images: AssignmentImage[];
  instructions: string;
  lessonId: string;
  lessonTitle: string;
  /** While it waits again: why it was sent back. */
  previousComment?: string;
  /** How many times it was handed in. */
  revision: number;
  status: 'submitted' | 'graded' | 'redo';
  submittedAt: string;
  text: string;
  updatedAt: string;
};

export type SwitchInput = {
  on: boolean;
};

export type Task = {
  /** Absent on one's own tasks, which alone can be edited and deleted. */
  assignedBy?: Person;
  done: boolean;
  dueAt?: string;
  id: string;
  title: string;
};

export type TaskAssignment = {
  dueAt?: string;
  id: string;
  memberIds: string[];
  title: string;
};

export type TaskFields = {
  dueAt?: string;
  title: string;
};

export type TaskTick = {
  done: boolean;
};

export type Team = {
  /** The colour that the owner picked. The app shades it until text is legible. */
  accent?: string;
  /** An email, a number or a link. */
  contact?: string;
  logoUrl?: string;
  name: string;
  /** False until the owner has used the set-up link. */
  ready: boolean;
  timeZone: string;
};

export type TeamInput = {
  /** Such as #1f5c4a. Empty for the app's own. */
  accent?: string;
  contact?: string;
  /** The key of an upload made as a cover. An empty one removes the logo. */
  logoKey?: string;
  name?: string;
  /** An IANA name. Points stay on the days on which they were earned. */
  timeZone?: string;
};

export type TeamTexts = {
  contact: string;
  privacy: string;
  /** Send back the one that was read. Someone else's save in between is a conflict. */
  revision: number;
  rules: string;
};

export type Tokens = {
  accessToken: string;
  profileId: string;
  /** Absent with useCookie. */
  refreshToken?: string;
};

export type TopicSwitch = {
  on: boolean;
  topic:
    | 'messages'
    | 'replies'
    | 'mentions'
    | 'announcements'
    | 'tasks'
    | 'grades'
    | 'reminders'
    | 'recruits'
    | 'account'
    | 'staff';
};

export type UplineView = {
  /** My sponsor first. */
  leaders: Person[];
  seen: FollowUp;
};

export type Upload = {
  key: string;
  url: string;
};

export type UploadInput = {
  /** JPEG, PNG, WebP or GIF for a picture; PDF for board_pdf. */
  contentType: string;
  purpose: 'avatar' | 'cover' | 'assignment' | 'post' | 'board_image' | 'board_pdf';
  /** In bytes: at most 10 MiB for a picture and 50 MiB for a PDF. */
  size: number;
};

export type UploadedVideo = {
  failure?:
    | 'already_decided'
    | 'already_graded'
    | 'already_set_up'
    | 'already_uploaded'
    | 'archived'
    | 'bad_invitation'
    | 'bad_setup_link'
    | 'cannot_own_team'
    | 'cannot_suspend_staff'
    | 'conflict'
    | 'contacts_full'
    | 'conversation_closed'
    | 'course_full'
    | 'course_not_started'
    | 'damaged_video'
    | 'disk_full'
    | 'edited_meanwhile'
    | 'empty_file'
    | 'event_closed'
    | 'event_edited'
    | 'forbidden'
    | 'hand_over_first'
    | 'internal'
    | 'invalid'
    | 'invitation_expired'
    | 'last_published_lesson'
    | 'lesson_locked'
    | 'link_expired'
    | 'malformed'
    | 'no_assignment'
    | 'no_ffmpeg'
    | 'no_header'
    | 'no_mail_server'
    | 'no_member_header'
    | 'no_published_lesson'
    | 'not_by_staff'
    | 'not_found'
    | 'not_text'
    | 'quiz_changed'
    | 'quiz_first'
    | 'rate_limited'
    | 'reset_by_mail'
    | 'several_sheets'
    | 'sponsor_loop'
    | 'submission_changed'
    | 'suspended'
    | 'too_large'
    | 'too_many_pixels'
    | 'too_many_rows'
    | 'too_slow'
    | 'unauthorized'
    | 'unavailable'
    | 'unreadable_captions'
    | 'unreadable_pdf'
    | 'unreadable_picture'
    | 'unreadable_video'
    | 'unsupported_type'
    | 'update_required'
    | 'video_interrupted'
    | 'video_source_missing'
    | 'video_timed_out'
    | 'video_too_long'
    | 'watched_words'
    | 'word_list_full'
    | 'workbook'
    | 'wrong_credentials'
    | 'wrong_size';
  /** Names this file. The same id goes on with its upload, or retries it after a failure. */
  id: string;
  name: string;
  /** Of the processing. */
  percent: number;
  /** In bytes. A failed video that still has them all is retried without a new upload. */
  received: number;
  /** Once ready: of the file as it arrived. */
  sha256?: string;
  /** In bytes: at most 4 GiB. */
  size: number;
  state: 'uploading' | 'waiting' | 'processing' | 'ready' | 'failed';
  /** While uploading: a tus 1.0 upload URL, good for 15 minutes. */
  uploadUrl?: string;
};

export type WatchPosition = {
  seconds: number;
};

export type WatchedWord = {
  id: string;
  phrase: string;
};

export type WordList = {
  items: WatchedWord[];
};

export type WordsInput = {
  /** 2 to 100 characters each. A final * allows any ending. */
  phrases: string[];
};

export type ErrorCode = ApiErrorBody['code'];

export type FieldErrorCode = FieldError['code'];

export interface Operations {
  /** Add phrases to the word list */
  addWords: {
    input: {
      body: WordsInput;
    };
    output: WordList;
  };
  /** Approve one applicant */
  approveMember: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Approve those of a list who are still applicants */
  approveMembers: {
    input: {
      body: ApprovalInput;
    };
    output: void;
  };
  /** Assign a task to people in my downline */
  assignTask: {
    input: {
      body: TaskAssignment;
    };
    output: void;
  };
  /** Block a member */
  block: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Book an event, and get its reminders */
  bookEvent: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Cancel a task that I assigned */
  cancelTask: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Give up a lesson's next video */
  cancelVideoUpload: {
    input: {
      id: string;
    };
    output: StaffVideo;
  };
  /** Change my email, or have a code sent to the new one */
  changeEmail: {
    input: {
      body: EmailChange;
    };
    output: EmailOutcome;
  };
  /** Change my password, and end my other sign-ins */
  changePassword: {
    input: {
      body: PasswordChange;
    };
    output: void;
  };
  /** Move a member, with their branch, under another sponsor */
  changeSponsor: {
    input: {
      id: string;
      body: SponsorInput;
    };
    output: void;
  };
  /** Take that place, as an approved member */
  claimInvitation: {
    input: {
      body: ClaimInput;
    };
    output: Tokens;
  };
  /** Mark a lesson done, or learn what it still needs */
  completeLesson: {
    input: {
      id: string;
    };
    output: Lesson;
  };
  /** Confirm my new email with its code */
  confirmEmail: {
    input: {
      body: EmailConfirmation;
    };
    output: void;
  };
  /** Count the invitations by their state */
  countInvitations: {
    input: Record<string, never>;
    output: InvitationCounts;
  };
  /** Count the posts since a time */
  countNewPosts: {
    input: {
      /** The createdAt of the latest post that I have. */
      after?: string;
    };
    output: NewPostCount;
  };
  /** Comment on a post */
  createComment: {
    input: {
      id: string;
      body: NewComment;
    };
    output: Comment;
  };
  /** Add a contact */
  createContact: {
    input: {
      body: NewContact;
    };
    output: Contact;
  };
  /** Create a draft course */
  createCourse: {
    input: {
      body: NewCourse;
    };
    output: StaffCourse;
  };
  /** Create an event or a weekly series */
  createEvent: {
    input: {
      body: NewEvent;
    };
    output: CalendarEvent;
  };
  /** Add a folder at the end */
  createFolder: {
    input: {
      body: Folder;
    };
    output: Folder;
  };
  /** Add a goal */
  createGoal: {
    input: {
      body: NewGoal;
    };
    output: Goal;
  };
  /** Add a draft lesson at the end of a course */
  createLesson: {
    input: {
      id: string;
      body: NewLesson;
    };
    output: StaffLesson;
  };
  /** Write a note that only I can read */
  createNote: {
    input: {
      id: string;
      body: NewNote;
    };
    output: FollowNote;
  };
  /** Publish a post */
  createPost: {
    input: {
      body: NewPost;
    };
    output: Post;
  };
  /** Add a resource at the end of a folder */
  createResource: {
    input: {
      id: string;
      body: NewResource;
    };
    output: Resource;
  };
  /** Add a task of my own */
  createTask: {
    input: {
      body: NewTask;
    };
    output: Task;
  };
  /** Act on an item or its author, with or without a report */
  decide: {
    input: {
      body: DecisionInput;
    };
    output: void;
  };
  /** Delete my account and my data for good */
  deleteAccount: {
    input: {
      body: DeletionInput;
    };
    output: void;
  };
  /** Delete my comment */
  deleteComment: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete a contact */
  deleteContact: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete a folder and all that it holds */
  deleteFolder: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete a goal, and get it as it last was */
  deleteGoal: {
    input: {
      id: string;
    };
    output: Goal;
  };
  /** Delete a note */
  deleteNote: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete my post, with its comments and likes */
  deletePost: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete a resource and its file */
  deleteResource: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete my review */
  deleteReview: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Delete a task of my own */
  deleteTask: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Take a phrase off the word list */
  deleteWord: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Edit my comment */
  editComment: {
    input: {
      id: string;
      body: CommentEdit;
    };
    output: Comment;
  };
  /** Change one date, or it and the following */
  editEvent: {
    input: {
      id: string;
      body: EventEdit;
    };
    output: StaffEvent;
  };
  /** Edit my post */
  editPost: {
    input: {
      id: string;
      body: PostEdit;
    };
    output: Post;
  };
  /** Change a resource, or move it to another folder */
  editResource: {
    input: {
      id: string;
      body: ResourceEdit;
    };
    output: Resource;
  };
  /** Sign someone out on every device */
  endSignIns: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Get my contacts as CSV */
  exportContacts: {
    input: Record<string, never>;
    output: Uint8Array<ArrayBuffer>;
  };
  /** Download the links that still work as CSV */
  exportInvitations: {
    input: Record<string, never>;
    output: Uint8Array<ArrayBuffer>;
  };
  /** Download the members and their progress as CSV */
  exportMembers: {
    input: Record<string, never>;
    output: Uint8Array<ArrayBuffer>;
  };
  /** Get what staff may know of a person */
  getAccount: {
    input: {
      id: string;
    };
    output: AccountDetails;
  };
  /** Count the active members of each day */
  getActivity: {
    input: {
      days?: number;
    };
    output: Activity;
  };
  /** Count what waits for me */
  getBadges: {
    input: Record<string, never>;
    output: Badges;
  };
  /** Read a lesson's captions */
  getCaptions: {
    input: {
      id: string;
      language: 'fr' | 'en' | 'de' | 'it' | 'ar';
    };
    output: Captions;
  };
  /** Get a reported item with its reports */
  getCase: {
    input: {
      id: string;
    };
    output: Case;
  };
  /** Read my certificate for a course */
  getCertificate: {
    input: {
      id: string;
    };
    output: Certificate;
  };
  /** Read a contact */
  getContact: {
    input: {
      id: string;
    };
    output: Contact;
  };
  /** Get one of my conversations */
  getConversation: {
    input: {
      id: string;
    };
    output: Conversation;
  };
  /** Read a course with its lessons */
  getCourse: {
    input: {
      id: string;
    };
    output: Course;
  };
  /** Get the team's size and the age of each queue */
  getDashboard: {
    input: Record<string, never>;
    output: Dashboard;
  };
  /** Read what staff decided about me, and why */
  getDecision: {
    input: {
      id: string;
    };
    output: Decision;
  };
  /** Get an event */
  getEvent: {
    input: {
      id: string;
    };
    output: CalendarEvent;
  };
  /** Get a folder */
  getFolder: {
    input: {
      id: string;
    };
    output: Folder;
  };
  /** Get the progress of someone in my downline */
  getFollowUp: {
    input: {
      id: string;
      /** The date on the reader's device. By default, that in the team's zone. */
      today?: string;
    };
    output: FollowUp;
  };
  /** Count who completed each lesson of a course */
  getFunnel: {
    input: {
      id: string;
    };
    output: Funnel;
  };
  /** Read what my first screen shows */
  getHome: {
    input: {
      /** The date on the reader's device. By default, that in the team's zone. */
      today?: string;
    };
    output: Home;
  };
  /** Get the top of the ranking and my own rank */
  getLeaderboard: {
    input: {
      /** The month is the current one in the team's time zone. */
      period?: 'all' | 'month';
    };
    output: Leaderboard;
  };
  /** Read a lesson with my work on it */
  getLesson: {
    input: {
      id: string;
    };
    output: Lesson;
  };
  /** Get my profile and status */
  getMe: {
    input: Record<string, never>;
    output: Me;
  };
  /** Get a member's profile */
  getMember: {
    input: {
      id: string;
    };
    output: Profile;
  };
  /** Get my sponsor, my invitation and the size of my downline */
  getMyTeam: {
    input: Record<string, never>;
    output: MyTeam;
  };
  /** Get a post */
  getPost: {
    input: {
      id: string;
    };
    output: Post;
  };
  /** Get my push settings */
  getPushSettings: {
    input: Record<string, never>;
    output: PushSettings;
  };
  /** Find out how a forgotten password is reset */
  getRecovery: {
    input: Record<string, never>;
    output: Recovery;
  };
  /** Get a resource, with a fresh link */
  getResource: {
    input: {
      id: string;
    };
    output: Resource;
  };
  /** Get the last backup and the free disk space */
  getServerStatus: {
    input: Record<string, never>;
    output: ServerStatus;
  };
  /** Find out whose sponsor code this is */
  getSponsor: {
    input: {
      code: string;
    };
    output: Sponsor;
  };
  /** Read a course with all its lessons */
  getStaffCourse: {
    input: {
      id: string;
    };
    output: StaffCourse;
  };
  /** Get an event as it is edited */
  getStaffEvent: {
    input: {
      id: string;
    };
    output: StaffEvent;
  };
  /** Read a lesson with its right answers */
  getStaffLesson: {
    input: {
      id: string;
    };
    output: StaffLesson;
  };
  /** See how far a lesson's video is, with a new upload link */
  getStaffVideo: {
    input: {
      id: string;
    };
    output: StaffVideo;
  };
  /** Get my points, my level and the next one */
  getStanding: {
    input: Record<string, never>;
    output: Standing;
  };
  /** Read one member's assignment */
  getSubmission: {
    input: {
      id: string;
    };
    output: Submission;
  };
  /** Get the team's name, look, time zone and contact */
  getTeam: {
    input: Record<string, never>;
    output: Team;
  };
  /** Get the rules, the privacy text and the contact */
  getTeamTexts: {
    input: {
      language: 'fr' | 'en' | 'de' | 'it' | 'ar';
    };
    output: TeamTexts;
  };
  /** Get who my leaders are, and what they see of me */
  getUplineView: {
    input: Record<string, never>;
    output: UplineView;
  };
  /** Get new links to a lesson's video, with my place in it */
  getVideo: {
    input: {
      id: string;
    };
    output: Playback;
  };
  /** Accept an assignment or send it back */
  gradeSubmission: {
    input: {
      id: string;
      body: Grading;
    };
    output: Submission;
  };
  /** Make another member the owner, and stay as staff */
  handOver: {
    input: {
      body: HandOverInput;
    };
    output: void;
  };
  /** Add the contacts of a vCard or CSV file */
  importContacts: {
    input: {
      body: Uint8Array<ArrayBuffer>;
    };
    output: ContactImport;
  };
  /** Invite the people in a CSV or Excel file */
  importMembers: {
    input: {
      /** Invite those whose sponsor is unknown or in a loop, without one. Otherwise they and their branches are left out. */
      withoutSponsor?: boolean;
      /** Send no email for now. */
      withoutMail?: boolean;
      body: Uint8Array<ArrayBuffer>;
    };
    output: MemberImport;
  };
  /** Issue a reset code, where there is no mail server */
  issueResetCode: {
    input: {
      body: ResetCodeInput;
    };
    output: ResetCode;
  };
  /** Set my like */
  likePost: {
    input: {
      id: string;
    };
    output: void;
  };
  /** List who waits or was rejected, oldest first */
  listApplicants: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      status?: 'pending' | 'rejected';
    };
    output: PageApplicant;
  };
  /** List the tasks that I assigned, latest first */
  listAssignedTasks: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Only this member's. */
      memberId?: string;
    };
    output: PageAssignedTask;
  };
  /** List who in my downline needs me, most urgent first */
  listAttention: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** The date on the reader's device. By default, that in the team's zone. */
      today?: string;
    };
    output: PageAttention;
  };
  /** List what staff did, newest first */
  listAuditEntries: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Only what was done by this person, or about them. */
      memberId?: string;
    };
    output: PageAuditEntry;
  };
  /** List whom I have blocked, latest first */
  listBlocks: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PagePerson;
  };
  /** List who has booked, in the order they did */
  listBookings: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PagePerson;
  };
  /** List the reported items that wait, oldest first */
  listCases: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageCaseSummary;
  };
  /** List my certificates, newest first */
  listCertificates: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageCertificate;
  };
  /** List a post's comments, latest first */
  listComments: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageComment;
  };
  /** Count who started and who finished each published course */
  listCompletions: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageCompletion;
  };
  /** List or search my contacts, by name */
  listContacts: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Words of the name or the note, or digits of a number. */
      q?: string;
      status?: 'new' | 'in_touch' | 'follow_up';
    };
    output: PageContact;
  };
  /** List my conversations, latest first */
  listConversations: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageConversationSummary;
  };
  /** List published courses with my progress */
  listCourses: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageCourseSummary;
  };
  /** List what staff decided, newest first */
  listDecisions: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageLoggedDecision;
  };
  /** List where I am signed in, newest first */
  listDevices: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageDevice;
  };
  /** List one person's recruits, or search my downline */
  listDownline: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Someone in my downline. By default, me. */
      sponsorId?: string;
      /** Search all levels by name instead. */
      q?: string;
    };
    output: PageRecruit;
  };
  /** List whom I meant to contact by today, earliest first */
  listDueContacts: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** The date where the member is. */
      today: string;
    };
    output: PageContact;
  };
  /** List the events that start in a period, earliest first */
  listEvents: {
    input: {
      /** The first instant of the period. By default, now. */
      from?: string;
      /** The instant after the period. By default it has no end. */
      to?: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageCalendarEvent;
  };
  /** List the Board's folders */
  listFolders: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageFolderSummary;
  };
  /** List my goals by deadline, reached ones last */
  listGoals: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageGoal;
  };
  /** List or search who has not claimed their place, by name */
  listInvitations: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Parts of the name, or a part of the email. */
      q?: string;
    };
    output: PageInvitation;
  };
  /** See the reset codes that the owner issued for me */
  listIssuedCodes: {
    input: Record<string, never>;
    output: IssuedCodes;
  };
  /** List the levels, lowest first */
  listLevels: {
    input: Record<string, never>;
    output: LevelList;
  };
  /** List or search the members, by name */
  listMembers: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Parts of the name, in any order. Case and accents don't matter. Names that start with it come first. */
      q?: string;
    };
    output: PageListedMember;
  };
  /** List a conversation's messages, newest first */
  listMessages: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageMessage;
  };
  /** List my notes on a member, newest first */
  listNotes: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageFollowNote;
  };
  /** List my notifications, newest first */
  listNotifications: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageNotification;
  };
  /** List the pinned announcements, last pinned first */
  listPinnedPosts: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PagePost;
  };
  /** List what I earned each day, latest first */
  listPointDays: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PagePointDay;
  };
  /** List or search the posts, latest first */
  listPosts: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Text to find in the posts. */
      q?: string;
    };
    output: PagePost;
  };
  /** List the courses that my leaders recommend */
  listRecommendations: {
    input: Record<string, never>;
    output: Recommendations;
  };
  /** List what a folder holds */
  listResources: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageResource;
  };
  /** List a course's reviews, newest first */
  listReviews: {
    input: {
      id: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageReview;
  };
  /** List all courses, drafts and archived ones too */
  listStaffCourses: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageStaffCourseSummary;
  };
  /** List the work that waits for a grade, oldest first */
  listSubmissions: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageSubmission;
  };
  /** List my open tasks by due date, or my done ones, latest first */
  listTasks: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      done?: boolean;
    };
    output: PageTask;
  };
  /** Get the word list */
  listWords: {
    input: Record<string, never>;
    output: WordList;
  };
  /** Mail the working links that have not gone out */
  mailInvitations: {
    input: Record<string, never>;
    output: void;
  };
  /** Find or start my conversation with a member */
  openConversation: {
    input: {
      body: ConversationInput;
    };
    output: Conversation;
  };
  /** Find out whose place a link holds */
  openInvitation: {
    input: {
      body: InvitationToken;
    };
    output: InvitedPerson;
  };
  /** Pin a post by staff, and notify everyone once */
  pinPost: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Get a link to a ZIP of my data and files */
  prepareExport: {
    input: Record<string, never>;
    output: ExportLink;
  };
  /** Get a link to upload one file */
  presignUpload: {
    input: {
      body: UploadInput;
    };
    output: Upload;
  };
  /** See what importing a CSV or Excel file would do */
  previewMembers: {
    input: {
      /** Invite those whose sponsor is unknown or in a loop, without one. Otherwise they and their branches are left out. */
      withoutSponsor?: boolean;
      body: Uint8Array<ArrayBuffer>;
    };
    output: MemberImport;
  };
  /** Show a course to members */
  publishCourse: {
    input: {
      id: string;
    };
    output: StaffCourse;
  };
  /** Show a lesson to members */
  publishLesson: {
    input: {
      id: string;
    };
    output: StaffLesson;
  };
  /** Mark all my notifications as read */
  readAllNotifications: {
    input: Record<string, never>;
    output: void;
  };
  /** Mark the messages that I have seen as read */
  readMessages: {
    input: {
      id: string;
      body: ReadInput;
    };
    output: void;
  };
  /** Mark a notification as read */
  readNotification: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Recommend a course to people in my downline */
  recommendCourse: {
    input: {
      body: RecommendationInput;
    };
    output: void;
  };
  /** Trade a refresh token for new tokens */
  refresh: {
    input: {
      body: RefreshInput;
    };
    output: Tokens;
  };
  /** Push to this phone while this sign-in lasts */
  registerPhone: {
    input: {
      body: PhoneInput;
    };
    output: void;
  };
  /** Reject an applicant, with a reason */
  rejectMember: {
    input: {
      id: string;
      body: RejectionInput;
    };
    output: void;
  };
  /** Erase one language's captions */
  removeCaptions: {
    input: {
      id: string;
      language: 'fr' | 'en' | 'de' | 'it' | 'ar';
    };
    output: StaffVideo;
  };
  /** Erase a course, or archive it when it holds progress */
  removeCourse: {
    input: {
      id: string;
    };
    output: Removal;
  };
  /** Erase a lesson, or archive it when it holds progress */
  removeLesson: {
    input: {
      id: string;
    };
    output: Removal;
  };
  /** Erase a lesson's videos and captions */
  removeVideo: {
    input: {
      id: string;
    };
    output: StaffVideo;
  };
  /** Rename a folder */
  renameFolder: {
    input: {
      id: string;
      body: FolderName;
    };
    output: Folder;
  };
  /** Replace one link, and mail the new one */
  renewInvitation: {
    input: {
      id: string;
      body: RenewalInput;
    };
    output: void;
  };
  /** Replace every expired link, and mail the new ones */
  renewInvitations: {
    input: Record<string, never>;
    output: void;
  };
  /** Reorder courses */
  reorderCourses: {
    input: {
      body: Ordering;
    };
    output: void;
  };
  /** Reorder folders */
  reorderFolders: {
    input: {
      body: BoardOrder;
    };
    output: void;
  };
  /** Reorder a course's lessons */
  reorderLessons: {
    input: {
      id: string;
      body: Ordering;
    };
    output: void;
  };
  /** Reorder a folder's resources */
  reorderResources: {
    input: {
      id: string;
      body: BoardOrder;
    };
    output: void;
  };
  /** Report an item, which hides it from me */
  report: {
    input: {
      body: ReportInput;
    };
    output: void;
  };
  /** Have a backup taken now */
  requestBackup: {
    input: Record<string, never>;
    output: void;
  };
  /** Have a reset code mailed, if the address has an account */
  requestResetCode: {
    input: {
      body: ForgotInput;
    };
    output: void;
  };
  /** Set a new password with a code, end every sign-in and start one */
  resetPassword: {
    input: {
      body: ResetInput;
    };
    output: Tokens;
  };
  /** Bring an archived course back as a draft */
  restoreCourse: {
    input: {
      id: string;
    };
    output: StaffCourse;
  };
  /** Bring an archived lesson back as a draft */
  restoreLesson: {
    input: {
      id: string;
    };
    output: StaffLesson;
  };
  /** Withdraw an invitation; its recruits move to its sponsor */
  revokeInvitation: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Withdraw all invitations */
  revokeInvitations: {
    input: Record<string, never>;
    output: void;
  };
  /** Set captions from an SRT or WebVTT file */
  saveCaptions: {
    input: {
      id: string;
      language: 'fr' | 'en' | 'de' | 'it' | 'ar';
      body: Uint8Array<ArrayBuffer>;
    };
    output: StaffVideo;
  };
  /** Replace the list of levels */
  saveLevels: {
    input: {
      body: LevelList;
    };
    output: LevelList;
  };
  /** Write or edit my review */
  saveReview: {
    input: {
      id: string;
      body: ReviewDraft;
    };
    output: OwnReview;
  };
  /** Replace the rules, the privacy text and the contact in one language */
  saveTeamTexts: {
    input: {
      language: 'fr' | 'en' | 'de' | 'it' | 'ar';
      body: TeamTexts;
    };
    output: TeamTexts;
  };
  /** Remember my place in a video */
  saveVideoPosition: {
    input: {
      id: string;
      body: WatchPosition;
    };
    output: void;
  };
  /** List people of any status, or find them by name or email */
  searchAccounts: {
    input: {
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
      /** Parts of the name in any order, or three or more letters of the email. */
      q?: string;
      show?: 'all' | 'staff' | 'no_sponsor' | 'suspended' | 'pending' | 'rejected';
    };
    output: PageAccount;
  };
  /** Search the titles, texts and links of all folders */
  searchResources: {
    input: {
      q?: string;
      /** The nextCursor of the page before. */
      cursor?: string;
      limit?: number;
    };
    output: PageResource;
  };
  /** Send a message */
  sendMessage: {
    input: {
      id: string;
      body: MessageInput;
    };
    output: Message;
  };
  /** Cancel, remove or restore dates */
  setEventState: {
    input: {
      id: string;
      body: EventStateChange;
    };
    output: void;
  };
  /** Show or hide messages' text in a push */
  setPushPreview: {
    input: {
      body: SwitchInput;
    };
    output: void;
  };
  /** Turn push on or off for a topic */
  setPushTopic: {
    input: {
      topic:
        | 'messages'
        | 'replies'
        | 'mentions'
        | 'announcements'
        | 'tasks'
        | 'grades'
        | 'reminders'
        | 'recruits'
        | 'account'
        | 'staff';
      body: SwitchInput;
    };
    output: void;
  };
  /** Make a member staff, or a member again */
  setRole: {
    input: {
      id: string;
      body: RoleInput;
    };
    output: void;
  };
  /** Create the team and its owner */
  setUp: {
    input: {
      body: SetUpInput;
    };
    output: Tokens;
  };
  /** Get one link to hand out */
  showInvitationLink: {
    input: {
      id: string;
    };
    output: InvitationLink;
  };
  /** Get the key that opens the backups */
  showRecoveryKey: {
    input: {
      body: RecoveryKeyInput;
    };
    output: RecoveryKey;
  };
  /** Sign in */
  signIn: {
    input: {
      body: SignInInput;
    };
    output: Tokens;
  };
  /** End this device's sign-in */
  signOut: {
    input: {
      body: SignOutInput;
    };
    output: void;
  };
  /** Sign one of my devices out */
  signOutDevice: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Sign out everywhere but here */
  signOutOtherDevices: {
    input: Record<string, never>;
    output: void;
  };
  /** Ask to join the team */
  signUp: {
    input: {
      body: SignUpInput;
    };
    output: Tokens;
  };
  /** Make a lesson's course my course in progress */
  startLesson: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Announce a lesson's next video, or take it up again */
  startVideoUpload: {
    input: {
      id: string;
      body: NewVideo;
    };
    output: StaffVideo;
  };
  /** Add one to a goal */
  stepGoal: {
    input: {
      id: string;
      body: GoalStep;
    };
    output: Goal;
  };
  /** Hand in a lesson's assignment */
  submitAssignment: {
    input: {
      id: string;
      body: AssignmentAnswer;
    };
    output: Lesson;
  };
  /** Answer a lesson's quiz */
  submitQuiz: {
    input: {
      id: string;
      body: QuizAnswers;
    };
    output: QuizResult;
  };
  /** Mark a task as done or open */
  tickTask: {
    input: {
      id: string;
      body: TaskTick;
    };
    output: void;
  };
  /** Lift my block */
  unblock: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Give up my booking */
  unbookEvent: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Clear my like */
  unlikePost: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Unpin an announcement */
  unpinPost: {
    input: {
      id: string;
    };
    output: void;
  };
  /** Turn a course back into a draft */
  unpublishCourse: {
    input: {
      id: string;
    };
    output: StaffCourse;
  };
  /** Turn a lesson back into a draft */
  unpublishLesson: {
    input: {
      id: string;
    };
    output: StaffLesson;
  };
  /** Stop pushing to this phone */
  unregisterPhone: {
    input: Record<string, never>;
    output: void;
  };
  /** Edit a contact */
  updateContact: {
    input: {
      id: string;
      body: ContactDraft;
    };
    output: Contact;
  };
  /** Save a course */
  updateCourse: {
    input: {
      id: string;
      body: CourseEdit;
    };
    output: StaffCourse;
  };
  /** Edit a goal */
  updateGoal: {
    input: {
      id: string;
      body: GoalFields;
    };
    output: Goal;
  };
  /** Save a lesson with its quiz and assignment */
  updateLesson: {
    input: {
      id: string;
      body: LessonEdit;
    };
    output: StaffLesson;
  };
  /** Change my profile */
  updateMe: {
    input: {
      body: ProfileInput;
    };
    output: Me;
  };
  /** Change a note */
  updateNote: {
    input: {
      id: string;
      body: NoteText;
    };
    output: FollowNote;
  };
  /** Edit a task of my own */
  updateTask: {
    input: {
      id: string;
      body: TaskFields;
    };
    output: Task;
  };
  /** Change the team's name, look, time zone or contact */
  updateTeam: {
    input: {
      body: TeamInput;
    };
    output: Team;
  };
  /** Check a certificate's serial */
  verifyCertificate: {
    input: {
      /** Case, spaces and dashes don't matter. */
      serial: string;
    };
    output: CertificateFacts;
  };
  /** Take back a recommendation */
  withdrawRecommendation: {
    input: {
      id: string;
      courseId: string;
    };
    output: void;
  };
}
