import { requireKid } from '../access/kidAccess';
import { issueFamilyCode } from '../auth/familyCodes';
import { idParams } from '../params';
import { route } from '../route';
import { listFamily } from './household';

const list = route({
  method: 'GET',
  url: '/family',
  summary: 'The family’s parents and kids',
  policy: { roles: ['parent'] },
  handle: ({ ctx, caller, now }) => listFamily(ctx.db.read, caller, now),
});

const inviteParent = route({
  method: 'POST',
  url: '/family/parent-code',
  summary: 'A single-use, 48-hour code for another parent',
  policy: { roles: ['parent'] },
  handle: ({ ctx, caller, now }) =>
    ctx.db.write((tx) => issueFamilyCode(tx, 'parent_invite', caller.id, now)),
});

const signKidIn = route({
  method: 'POST',
  url: '/family/kids/:id/sign-in-code',
  summary: 'A single-use, 1-hour code that signs a child in on a device',
  policy: { roles: ['parent'] },
  params: idParams,
  handle: ({ ctx, caller, params, now }) =>
    ctx.db.write(async (tx) => {
      const kid = await requireKid(tx, caller, params.id);
      return issueFamilyCode(tx, 'kid_sign_in', kid.id, now);
    }),
});

const signKidOut = route({
  method: 'POST',
  url: '/family/kids/:id/sign-out',
  summary: 'Sign a child out of every device',
  policy: { roles: ['parent'] },
  params: idParams,
  status: 204,
  handle: ({ ctx, caller, params }) =>
    ctx.db.write(async (tx) => {
      const kid = await requireKid(tx, caller, params.id);
      await tx.deleteFrom('sessions').where('user_id', '=', kid.id).execute();
      await tx.deleteFrom('family_codes').where('user_id', '=', kid.id).execute();
    }),
});

export const familyRoutes = [list, inviteParent, signKidIn, signKidOut];
