import type { AccessRow, World } from '../testing/accessRow';
import { quarters } from './testPictures';

const jpeg = await quarters(8, 6).jpeg().toBuffer();
const upload = { body: jpeg, headers: { 'content-type': 'image/jpeg' } };

async function photoOn({ owner }: World, goalId?: string): Promise<{ url: string }> {
  const { body } = await owner.post('/photos', jpeg, { headers: upload.headers });
  if (goalId) await owner.patch(`/goals/${goalId}`, body);
  return { url: body.photo_path };
}

export const rows: AccessRow[] = [
  {
    route: 'POST /photos',
    request: () => upload,
    answers: { owner: 201, sibling: 201, parent: 201, otherParent: 201 },
  },
  { route: 'GET /photos/:id', request: (world) => photoOn(world), answers: { owner: 200 } },
  {
    route: 'GET /photos/:id',
    request: (world) => photoOn(world, world.goalId),
    answers: { owner: 200, parent: 200 },
  },
  {
    route: 'GET /photos/:id',
    request: (world) => photoOn(world, world.groupId),
    answers: { owner: 200, parent: 200, member: 200 },
  },
];
