import { describeVector } from "./cvss-vector";

test.each([
  ["AV:N/AC:L/Au:N/C:P/I:N/A:N", ["Over the network", "No sign-in", "Exposes some data"]],
  [
    "CVSS:3.1/AV:L/AC:L/PR:H/UI:R/S:U/C:N/I:N/A:H",
    ["Needs local access", "Needs admin rights", "Needs a user’s action", "Stops the service"],
  ],
  [
    "CVSS:4.0/AV:A/AC:L/AT:P/PR:L/UI:N/VC:N/VI:H/VA:N/SC:H/SI:N/SA:H",
    [
      "From the same network",
      "Needs special conditions",
      "Needs an account",
      "No user action",
      "Alters data",
    ],
  ],
])("describeVector(%s)", (vector, expectedLabels) => {
  expect(describeVector(vector)).toEqual(expectedLabels);
});
