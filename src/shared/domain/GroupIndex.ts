/** Groups records by one of their fields. A record whose key is `null` is in no group. */
export class GroupIndex<Member extends { id: string }> {
  private readonly groups = new Map<string, Member[]>();
  private readonly getKey: (member: Member) => string | null;

  constructor(getKey: (member: Member) => string | null) {
    this.getKey = getKey;
  }

  getGroup(key: string): readonly Member[] {
    return this.groups.get(key) ?? [];
  }

  /** Adds `member` and removes `previous`, its earlier version. */
  replaceMember(previous: Member | undefined, member: Member): void {
    const previousKey = previous ? this.getKey(previous) : null;
    if (previousKey !== null) {
      const others = this.getGroup(previousKey).filter(({ id }) => id !== member.id);
      this.groups.set(previousKey, others);
    }
    const key = this.getKey(member);
    if (key !== null) {
      const group = this.groups.get(key) ?? [];
      group.push(member);
      this.groups.set(key, group);
    }
  }
}
