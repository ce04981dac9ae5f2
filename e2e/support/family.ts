import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Api, createApi, readBody, type Schemas } from './api';
import { FAMILY_TIMEZONE } from './time';

export const PARENT = { email: 'parent@example.com', password: 'correct horse', displayName: 'Mom', pin: '2468' };
export const PROOF_PHOTO_PATH = path.join(__dirname, '../fixtures/proof.jpg');

type TaskFields = Partial<Schemas['TaskInput']> & { title: string };
type RewardFields = Partial<Schemas['RewardInput']> & { title: string; cost: number };

/** Arranges a family through the API. Methods that take a child default to the first one, Mia. */
export class TestFamily {
  private constructor(
    private readonly serverUrl: string,
    private readonly sessionToken: string,
    /** Authenticated as the parent. */
    public api: Api,
    readonly id: string,
    readonly inviteCode: string,
    readonly childId: string,
  ) {}

  static async create(serverUrl: string): Promise<TestFamily> {
    const { email, password, displayName, pin } = PARENT;
    const tokens = await readBody(createApi(serverUrl).POST('/auth/signup', { body: { email, password } }));
    const api = createApi(serverUrl, tokens.parentToken);
    const body = {
      name: 'The Parkers',
      timezone: FAMILY_TIMEZONE,
      parent: { displayName, avatar: 'owl', pin },
      child: { displayName: 'Mia', avatar: 'fox', birthYear: 2019 },
    };
    const { family, members } = await readBody(api.POST('/families', { body }));
    const child = members.find((member) => member.role === 'child');
    if (!child || !family.inviteCode) throw new Error('POST /families returned no child or no inviteCode');
    return new TestFamily(serverUrl, tokens.sessionToken, api, family.id, family.inviteCode, child.id);
  }

  /** Gets a new parent token, which is needed after the clock has moved 12 hours. */
  async renewParentToken(): Promise<void> {
    const body = { password: PARENT.password };
    const { parentToken } = await readBody(
      createApi(this.serverUrl, this.sessionToken).POST('/auth/password-check', { body }),
    );
    this.api = createApi(this.serverUrl, parentToken);
  }

  addChild(displayName: string, avatar: string): Promise<Schemas['Member']> {
    return readBody(this.api.POST('/members', { body: { displayName, avatar } }));
  }

  addTask(fields: TaskFields): Promise<Schemas['Task']> {
    const defaults = { stars: 5, assigneeIds: [this.childId], photoRequired: false, dueTime: '18:00' };
    return readBody(this.api.POST('/tasks', { body: { ...defaults, repeat: 'daily', ...fields } }));
  }

  addReward(fields: RewardFields): Promise<Schemas['Reward']> {
    return readBody(this.api.POST('/rewards', { body: { handover: false, ...fields } }));
  }

  async listTasks(): Promise<Schemas['Task'][]> {
    return (await readBody(this.api.GET('/tasks'))).items;
  }

  async listRewards(): Promise<Schemas['Reward'][]> {
    return (await readBody(this.api.GET('/rewards'))).items;
  }

  async listInstances(state?: Schemas['InstanceState']): Promise<Schemas['Instance'][]> {
    return (await readBody(this.api.GET('/instances', { params: { query: { state } } }))).items;
  }

  async grantStars(amount: number, childId = this.childId): Promise<void> {
    await this.api.POST('/adjustments', { body: { childId, kind: 'bonus', amount, reason: 'Helped out' } });
  }

  async getChildToday(childId = this.childId): Promise<Schemas['ChildToday']> {
    const today = await readBody(this.api.GET('/families/{id}/today', { params: { path: { id: this.id } } }));
    const child = today.children.find(({ id }) => id === childId);
    if (!child) throw new Error(`today has no child with id ${childId}`);
    return child;
  }

  async getInstance(title: string, childId = this.childId): Promise<Schemas['Instance']> {
    const instance = (await this.getChildToday(childId)).instances.find((candidate) => candidate.title === title);
    if (!instance) throw new Error(`today has no instance with title "${title}"`);
    return instance;
  }

  async submitTask(title: string, childId = this.childId): Promise<void> {
    const { id, photoRequired } = await this.getInstance(title, childId);
    const params = { path: { id } };
    if (photoRequired) {
      const form = new FormData();
      form.append('photo', new Blob([readFileSync(PROOF_PHOTO_PATH)], { type: 'image/jpeg' }), 'proof.jpg');
      await this.api.POST('/instances/{id}/photo', { params, body: { photo: '' }, bodySerializer: () => form });
    }
    await this.api.POST('/instances/{id}/submit', { params, body: {} });
  }

  async reviewTask(title: string, review: Schemas['Review'], childId = this.childId): Promise<void> {
    const { id } = await this.getInstance(title, childId);
    await this.api.POST('/instances/{id}/review', { params: { path: { id } }, body: review });
  }

  /** Submits and approves today's instance. */
  async completeTask(title: string, childId = this.childId): Promise<void> {
    await this.submitTask(title, childId);
    await this.reviewTask(title, { decision: 'approve' }, childId);
  }

  /** Keeps medal and level celebrations from covering Child Home. */
  async skipCelebrations(childId = this.childId): Promise<void> {
    const { celebrations } = await this.getChildToday(childId);
    await this.api.POST('/members/{id}/celebrations/seen', { params: { path: { id: childId } }, body: celebrations });
  }
}
