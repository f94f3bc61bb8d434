import { splitAtWordForms } from "../highlighting";

test.each([
  ["Thriving shops thrive.", ["thrive", "thriving"], ["Thriving", "thrive"]],
  ["Art is a start.", ["art"], ["Art"]],
  ["We put it off.", ["put", "put it off"], ["put it off"]],
  ["What a cliché!", ["cliché"], ["cliché"]],
])("in %j, the forms %j match %j", (sentence, forms, expectedMatches) => {
  const matches = splitAtWordForms(sentence, forms).filter((segment) => segment.isWordForm);

  expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
});
