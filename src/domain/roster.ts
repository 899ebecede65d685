import type { CourseSnapshot, FirearmType } from './course';
import type { Firearm } from './record';

/** The current term of a state license. Number and expiry are null while it is pending. */
export interface License {
  id: string;
  guardId: string;
  state: string;
  licenseNumber: string | null;
  expiresOn: string | null;
  firearmTypes: FirearmType[];
  isPrimary: boolean;
}

/** A pass that is neither voided nor corrected. */
export interface Certification {
  id: string;
  guardId: string;
  /** Null, like `courseId` and `caliber`, for a prior qualification that an admin entered. */
  sessionId: string | null;
  courseId: string | null;
  caliber: string | null;
  state: string;
  firearmType: FirearmType;
  qualifiedOn: string;
  requalDue: string;
}

/** `licenseState`, `licenseNo` and `licenseExpiry` are those of the primary license. */
export interface Guard {
  id: string;
  fullName: string;
  employeeNo: string;
  licenseState: string;
  licenseNo: string | null;
  licenseExpiry: string | null;
  active: boolean;
  certifications: Certification[];
  /** The firearm of the guard's latest record, for each firearm type that has one. */
  lastFirearms: (Firearm & { firearmType: FirearmType })[];
}

/** The latest version of a course. */
export interface Course extends CourseSnapshot {
  isArchived: boolean;
}

/** What the phone downloads whole and caches. */
export interface Catalog {
  guards: Guard[];
  licenses: License[];
  courses: Course[];
}

export interface Profile {
  user: {
    id: string;
    companyId: string;
    email: string;
    displayName: string;
    instructorCertNo: string;
    role: 'instructor' | 'admin';
  };
  company: { id: string; name: string };
}
