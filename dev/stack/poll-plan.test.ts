import { HOUR_MS } from "@dawnwatch/shared/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { FEED_LENGTH } from "../providers/feeds";
import { sampleContent } from "../sample/sample-content";
import { listReportMonths, planPastPolls } from "./poll-plan";

test("every item is polled before it drops out of its feed", () => {
  const publicationHours = fc.uniqueArray(fc.nat(1500), { maxLength: 300, size: "max" });
  fc.assert(
    fc.property(fc.array(publicationHours, { maxLength: 4 }), (feeds) => {
      const timelines = feeds.map((hours) =>
        hours.map((hour) => hour * HOUR_MS).sort((a, b) => a - b),
      );
      const outlets = timelines.map((times) => ({
        items: times.map((time) => ({ publishedAt: new Date(time).toISOString() })),
      }));
      const now = new Date(1500 * HOUR_MS);
      const polls = [
        ...planPastPolls({ data: { outlets }, editionsFrom: now }, 4, now),
        { time: now.getTime() },
      ];

      for (const times of timelines) {
        const servedTimes = polls.flatMap((poll) =>
          times.filter((time) => time <= poll.time).slice(-FEED_LENGTH),
        );
        expect(new Set(servedTimes).size).toBe(times.length);
      }
    }),
    { numRuns: 30 },
  );
});

test("a month that starts before the first poll gets no report", () => {
  expect(listReportMonths(Date.parse("2026-06-16"), new Date("2026-08-15"))).toEqual(["2026-07"]);
});

describe("at any start time, the sample data", () => {
  function assertAtAnyTime(check) {
    const startTimes = fc.date({
      min: new Date("2027-01-01"),
      max: new Date("2031-01-01"),
      noInvalidDate: true,
    });
    const examples = [[new Date("2027-03-31T04:00Z")], [new Date("2028-01-01T03:59Z")]];
    fc.assert(
      fc.property(startTimes, (now) => check(sampleContent(now).local, now)),
      { numRuns: 30, examples },
    );
  }

  test("has four editions", () => {
    assertAtAnyTime((content, now) => {
      expect(planPastPolls(content, 4, now).filter((poll) => poll.editionDate)).toHaveLength(4);
    });
  });

  test("covers two report months", () => {
    assertAtAnyTime((content, now) => {
      const [firstPoll] = planPastPolls(content, 4, now);
      expect(listReportMonths(firstPoll.time, now)).toHaveLength(2);
    });
  });

  test("has no article dated in the future", () => {
    assertAtAnyTime((content, now) => {
      const items = content.data.outlets.flatMap((outlet) => outlet.items);
      expect(items.filter((item) => new Date(item.publishedAt) > now)).toEqual([]);
    });
  });
});
