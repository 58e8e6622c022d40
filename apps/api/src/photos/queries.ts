import { randomUUID } from 'node:crypto';

import { DAY_MS, instantOf, MAX_ACTIVE_GOALS, type PhotoSize } from '@ksg/core';

import type { Person } from '../access/person';
import type { Reader, Tx } from '../db/database';
import { precompile } from '../db/precompile';
import { notFound } from '../errors';
import type { Job } from '../jobs/job';
import type { EncodedPhoto } from './encodePhoto';

const PATH_START = '/photos/';
const MOST_UNUSED_PHOTOS = MAX_ACTIVE_GOALS;

export const photoPath = (id: string): string => PATH_START + id;

/** Keeps an upload for a day, unless a goal takes it. Past the cap, the oldest unused one goes. */
export async function storePhoto(
  tx: Tx,
  ownerId: string,
  photo: EncodedPhoto,
  now: number,
): Promise<string> {
  const unused = tx
    .selectFrom('photos')
    .select('id')
    .where('owner_id', '=', ownerId)
    .where('expires_at', 'is not', null);
  const newest = unused.orderBy('expires_at', 'desc').limit(MOST_UNUSED_PHOTOS - 1);
  await tx
    .deleteFrom('photos')
    .where('owner_id', '=', ownerId)
    .where('expires_at', 'is not', null)
    .where('id', 'not in', newest)
    .execute();

  const id = randomUUID();
  const times = { created_at: instantOf(now), expires_at: instantOf(now + DAY_MS) };
  await tx
    .insertInto('photos')
    .values({ id, owner_id: ownerId, ...times, ...photo })
    .execute();
  return photoPath(id);
}

/** Keeps the owner's own upload for a goal, and returns its id. */
export async function claimPhoto(tx: Tx, ownerId: string, path: string): Promise<string> {
  const photo = await tx
    .updateTable('photos')
    .set({ expires_at: null })
    .where('id', '=', path.slice(PATH_START.length))
    .where('owner_id', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
  if (!photo) throw notFound('We couldn’t find that photo. Choose it again.', 'photo_path');
  return photo.id;
}

/** Removes a photo that a goal has let go of, unless another goal shows it. */
export async function releasePhoto(tx: Tx, id: string): Promise<void> {
  const shown = tx.selectFrom('goals').select('id').where('photo_id', '=', id);
  await tx
    .deleteFrom('photos')
    .where('id', '=', id)
    .where((eb) => eb.not(eb.exists(shown)))
    .execute();
}

interface Viewing {
  id: string;
  userId: string;
  /** The family whose goals the viewer oversees as a parent. */
  familyId: string | null;
}

const selectPhoto = (
  size: PhotoSize,
): ((db: Reader, args: Viewing) => Promise<{ jpeg: Buffer }[]>) =>
  precompile((db, { id, userId, familyId }: Viewing) => {
    const visibleGoal = db
      .selectFrom('goals')
      .innerJoin('users', 'users.id', 'goals.owner_id')
      .leftJoin('goal_members', (join) =>
        join.onRef('goal_members.goal_id', '=', 'goals.id').on('goal_members.user_id', '=', userId),
      )
      .select('goals.id')
      .where('goals.photo_id', '=', id)
      .where((eb) =>
        eb.or([
          eb('goals.owner_id', '=', userId),
          eb('users.family_id', '=', familyId),
          eb('goal_members.status', '=', 'joined'),
        ]),
      );
    return db
      .selectFrom('photos')
      .select(`${size}_jpeg as jpeg`)
      .where('id', '=', id)
      .where((eb) => eb.or([eb('owner_id', '=', userId), eb.exists(visibleGoal)]));
  });

const findPhoto = { full: selectPhoto('full'), card: selectPhoto('card') };

/** The photo, for its uploader and for those who may see a goal that shows it. */
export async function requirePhoto(
  db: Reader,
  caller: Person,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const familyId = caller.role === 'parent' ? caller.family_id : null;
  const [photo] = await findPhoto[size](db, { id, userId: caller.id, familyId });
  if (!photo) throw notFound('We couldn’t find that photo.');
  return photo.jpeg;
}

export const unusedPhotosJob: Job = {
  name: 'unused photos',
  run: ({ db, clock }) =>
    db.write((tx) =>
      tx.deleteFrom('photos').where('expires_at', '<=', instantOf(clock())).execute(),
    ),
};
