import { allowances } from './allowances';
import { auth } from './auth';
import { contributions } from './contributions';
import { family } from './family';
import { goals } from './goals';
import { groups } from './groups';
import { lessons } from './lessons';
import { notices } from './notices';
import { photos } from './photos';
import { plan } from './plan';
import { privacy } from './privacy';
import { reports } from './reports';
import { support } from './support';
import type { Feature } from './feature';
import { upkeep } from './upkeep';

export const FEATURES: Feature[] = [
  upkeep,
  allowances,
  auth,
  contributions,
  family,
  goals,
  groups,
  lessons,
  notices,
  photos,
  plan,
  privacy,
  reports,
  support,
];
