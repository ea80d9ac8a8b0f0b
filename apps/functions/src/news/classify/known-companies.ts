export function knownCompanyNames(): string[] {
  return ["Cisco", "Fortinet", "Google", "Microsoft"];
}
