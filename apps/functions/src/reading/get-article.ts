import { leastPlanWith } from "@dawnwatch/shared/plans";
import { articles } from "../news/stored-article";
import type { CallHandler } from "../platform/calls";
import { planRefusal, refusal } from "../platform/refusals";
import { mayRead, toFullArticles } from "./full-articles";

export const getArticle: CallHandler<"getArticle"> = async (ctx, { id }, { plan }) => {
  const stored = (await articles(ctx).doc(id).get()).data();
  if (stored?.visible && !mayRead(stored, plan)) throw planRefusal(leastPlanWith("fullFeed"));
  const [article] = await toFullArticles(ctx, stored?.visible ? [stored] : [], plan);
  if (!article) throw refusal("not-found", "This article is not available");
  return article;
};
