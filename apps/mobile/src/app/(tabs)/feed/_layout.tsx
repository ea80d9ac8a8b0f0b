export { TabStack as default } from "@/components/shell/tab-stack";
