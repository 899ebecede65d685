import type { Course, Guard } from '@/domain/roster';
import type { CourseDraft } from '../apiClient';

import { DateTime } from 'luxon';

import accounts from '../accounts.json';
import { ApiClient, createCompany } from '../apiClient';
import { BULLSEYE_COURSE, SILHOUETTE_COURSE } from './demoCourses';
import { createSyncedRecord } from './records';

const DISPLAY_NAMES = ['Jo Mercer', 'Dana Whitfield', 'Alex Navarro', 'Robin Achebe'];

/** Each guard with the days since their last pass, null when there is none. */
const GUARDS: [fullName: string, daysSincePass: number | null][] = [
  ['Marcus Bell', 352],
  ['Priya Nair', 0],
  ['Tom Okafor', 377],
  ['Elena Ruiz', 2],
  ['Sam Lindqvist', 2],
  ['Grace Hale', 369],
  ['Luis Ortega', 360],
  ['Nina Petrov', 347],
  ['Owen Clarke', 340],
  ['Aisha Grant', 297],
  ['Ben Sato', 283],
  ['Nguyễn Văn An', 9],
  ['José Peña', 31],
  ['Siobhán O’Connor', 38],
  ['Darnell Price', 66],
  ['Mei Chen', 74],
  ['Ivan Kovač', 95],
  ['Hannah Brooks', 102],
  ['Carlos Mendes', 110],
  ['Renée Baptiste', 128],
  ['Victor Adeyemi', 141],
  ['Kayla Simmons', 163],
  ['Omar Haddad', 171],
  ['Tessa Walsh', 178],
  ['Andre Dubois', 186],
  ['Lena Fischer', 205],
  ['Malik Turner', 229],
  ['Rosa Jiménez', 238],
  ['Caleb Stone', 259],
  ['Yuki Mori', 266],
  ['Isaac Levy', 272],
  ['Paula Reyes', 311],
  ['Dmitri Volkov', null],
  ['Keisha Ford', null],
];

/** Days until the license expires, for the guards whose license needs attention; null while pending. */
const LICENSE_DAYS: Record<string, number | null> = {
  'Grace Hale': -21,
  'Owen Clarke': 19,
  'Mei Chen': 44,
  'Keisha Ford': null,
};

const FIREARMS = [
  { make: 'Glock', model: '17', caliber: '9 mm' },
  { make: 'SIG Sauer', model: 'P320', caliber: '9 mm' },
  { make: 'Smith & Wesson', model: 'M&P40', caliber: '.40 S&W' },
] as const;

const PHOTO_SET_COUNT = 5;
const FAILING_SPREAD = 1.1;

function addGuard(admin: ApiClient, fullName: string, index: number): Promise<Guard> {
  const { [fullName]: licenseDays = 150 + index * 17 } = LICENSE_DAYS;
  return admin.addGuard({
    fullName,
    employeeNo: String(1042 + index * 3),
    hiredOn: DateTime.now()
      .minus({ months: 14 + index })
      .toISODate(),
    licenseState: fullName === 'Dmitri Volkov' ? 'GA' : 'FL',
    licenseNo: licenseDays === null ? null : `G ${1_904_417 + index * 1373}`,
    licenseExpiry:
      licenseDays === null ? null : DateTime.now().plus({ days: licenseDays }).toISODate(),
  });
}

async function addRecord(
  instructor: ApiClient,
  guard: Guard,
  course: Course,
  daysAgo: number,
  spread?: number,
): Promise<void> {
  const employeeNo = Number(guard.employeeNo);
  const firearm = FIREARMS[guard.fullName.length % FIREARMS.length] ?? FIREARMS[0];
  await createSyncedRecord(instructor, {
    guard,
    course,
    spread,
    seed: 1 + (employeeNo % PHOTO_SET_COUNT),
    sealedAt: DateTime.now()
      .minus({ days: daysAgo, minutes: 10 + (employeeNo % 90) })
      .toISO(),
    content: { firearm: { ...firearm, serial: `BKX${employeeNo * 7}` } },
  });
}

async function populateCompany(admin: ApiClient, instructor: ApiClient): Promise<void> {
  const companyCourse = await admin.addCourse(SILHOUETTE_COURSE);
  await admin.addCourse(BULLSEYE_COURSE);
  const templates = await admin.get<{ items: { course: CourseDraft }[] }>('/course-templates');
  const templateCourses: Course[] = [];
  for (const { course } of templates.items) templateCourses.push(await admin.addCourse(course));
  const stateCourse =
    templateCourses.find(({ firearmType }) => firearmType === 'handgun') ?? companyCourse;

  for (const [index, [fullName, daysSincePass]] of GUARDS.entries()) {
    const guard = await addGuard(admin, fullName, index);
    if (daysSincePass !== null) {
      await addRecord(
        instructor,
        guard,
        index % 4 === 3 ? stateCourse : companyCourse,
        daysSincePass,
      );
    }
    if (fullName === 'Tom Okafor')
      await addRecord(instructor, guard, companyCourse, 0, FAILING_SPREAD);
  }
}

/** Creates the companies of accounts.json through the API. The first is populated; the second stays empty. */
export async function seedDatabase(apiUrl: string): Promise<void> {
  const users = accounts.map((account, index) => ({
    ...account,
    displayName: DISPLAY_NAMES[index] ?? account.email,
    instructorCertNo: account.role === 'instructor' ? `K ${2_204_416 + index}` : '',
  }));
  for (const name of new Set(users.map((user) => user.companyName))) {
    await createCompany(
      apiUrl,
      name,
      users.filter((user) => user.companyName === name),
    );
  }
  const [admin, instructor] = accounts;
  if (!admin || !instructor)
    throw new Error('accounts.json must start with an admin and an instructor.');
  await populateCompany(
    await ApiClient.signIn(apiUrl, admin),
    await ApiClient.signIn(apiUrl, instructor),
  );
}
