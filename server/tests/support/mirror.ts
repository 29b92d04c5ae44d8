import { ENTITIES, pullPageSchema } from '../../../src/domain/syncWire';

/** What a device would hold after applying each page. It throws where a page breaks the pull's promises. */
export class Mirror {
  cursor = '';
  rows = Object.fromEntries(ENTITIES.map(entity => [entity, new Map()]));
  /** Every log id that a page has sent, and every one that a page has removed, repeats included. */
  sent = [];
  removed = [];

  constructor(public person) {}

  ids(entity) {
    return [...this.rows[entity].keys()].sort();
  }

  async page(limit = 1000) {
    const page = pullPageSchema.parse(await this.person.ok('GET', `/sync/pull?limit=${limit}&since=${this.cursor}`));
    expect((page.bore_logs ?? []).length).toBeLessThanOrEqual(limit);
    for (const { entity, id } of page.removed ?? []) {
      expect((page[entity] ?? []).map(row => row.id)).not.toContain(id);
      this.rows[entity].delete(id);
      if (entity === 'bore_logs') {
        this.removed.push(id);
        for (const list of [this.rows.corrections, this.rows.pdf_documents]) {
          list.forEach(row => row.bore_log_id === id && list.delete(row.id));
        }
      }
    }
    for (const entity of ENTITIES) {
      page[entity]?.forEach(row => this.rows[entity].set(row.id, row));
    }
    for (const log of page.bore_logs ?? []) {
      this.sent.push(log.id);
      expect(this.missingFor(log)).toEqual([]);
    }
    this.cursor = page.cursor;
    return page;
  }

  async catchUp(limit = 1000) {
    while ((await this.page(limit)).has_more) {}
    return this;
  }

  /** The people that a log, its corrections and its PDFs name. */
  namedBy(log) {
    const attached = entity => [...this.rows[entity].values()].filter(row => row.bore_log_id === log.id);
    return [
      log.author_id,
      ...log.events.map(event => event.by),
      ...attached('corrections').map(row => row.editor_id),
      ...attached('pdf_documents').map(row => row.generated_by),
    ];
  }

  missingFor(log) {
    const order = this.rows.work_orders.get(log.work_order_id);
    return [
      ...this.namedBy(log).map(id => ['users', id]),
      ['work_orders', log.work_order_id],
      ['divisions', order?.division_id],
      ['companies', order?.company_id],
    ].filter(([entity, id]) => id && !this.rows[entity].has(id));
  }
}
