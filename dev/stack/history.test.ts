import { HOUR_MS } from "@dawnwatch/shared/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { FEED_LENGTH } from "../providers/feeds";
import { sampleContent } from "../sample/sample-content";
import { planVisits, reportMonths } from "./history";

test("however long the backlog, some visit finds each item still in its feed", () => {
  const hours = fc.uniqueArray(fc.nat(1500), { maxLength: 300, size: "max" });
  fc.assert(
    fc.property(fc.array(hours, { maxLength: 4 }), (feeds) => {
      const timelines = feeds.map((feed) =>
        feed.map((hour) => hour * HOUR_MS).sort((a, b) => a - b),
      );
      const outlets = timelines.map((times) => ({
        items: times.map((time) => ({ publishedAt: new Date(time).toISOString() })),
      }));
      const now = new Date(1500 * HOUR_MS);
      const visits = [
        ...planVisits({ data: { outlets }, editionsFrom: now }, 4, now),
        { time: +now },
      ];

      for (const times of timelines) {
        const served = visits.flatMap((visit) =>
          times.filter((time) => time <= visit.time).slice(-FEED_LENGTH),
        );
        expect(new Set(served).size).toBe(times.length);
      }
    }),
    { numRuns: 30 },
  );
});

test("on any day and at any hour, the sample has four editions, two reports and no future news", () => {
  const moments = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2031-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(moments, (now) => {
      const { local } = sampleContent(now);
      const visits = planVisits(local, 4, now);
      const items = local.data.outlets.flatMap((outlet) => outlet.items);

      expect(visits.filter((visit) => visit.edition)).toHaveLength(4);
      expect(reportMonths(visits[0].time, now)).toHaveLength(2);
      expect(items.filter((item) => new Date(item.publishedAt) > now)).toEqual([]);
    }),
    { numRuns: 30, examples: [[new Date("2027-03-31T04:00Z")], [new Date("2028-01-01T03:59Z")]] },
  );
});

test("a month that the news covers only in part gets no report", () => {
  expect(reportMonths(Date.parse("2026-06-16"), new Date("2026-08-15"))).toEqual(["2026-07"]);
});
