interface Credit {
  name: string;
  use: string;
  notice: string;
}

export const CREDITS: Credit[] = [
  {
    name: "Earword dictionary",
    use: "Meanings and examples",
    notice:
      "Written for Earword by an AI model. It can contain mistakes, and you can edit any word.",
  },
  {
    name: "WordNet 3.0",
    use: "Meanings of less common words",
    notice:
      "Copyright 2006 by Princeton University. All rights reserved. Used under the WordNet licence, and provided “as is”, without warranties.",
  },
  {
    name: "The CMU Pronouncing Dictionary",
    use: "Pronunciation",
    notice: "Copyright 1993–2015 Carnegie Mellon University. Used under a BSD licence.",
  },
  {
    name: "The CEFR-J Wordlist 1.5",
    use: "Choice of words",
    notice: "Compiled by Yukio Tono, Tokyo University of Foreign Studies.",
  },
  {
    name: "Octanove Vocabulary Profile C1/C2 1.0",
    use: "Choice of words",
    notice: "By Octanove Labs. Creative Commons Attribution-ShareAlike 4.0.",
  },
  {
    name: "New Academic Word List",
    use: "Choice of words",
    notice: "By Browne, Culligan and Phillips. Creative Commons Attribution-ShareAlike 4.0.",
  },
  {
    name: "Flite and the CMU rms voice",
    use: "The narrator's voice",
    notice:
      "Copyright Language Technologies Institute, Carnegie Mellon University. BSD-style licence.",
  },
  {
    name: "Festival, hts_engine and the CMU ARCTIC slt HTS voice",
    use: "The second voice",
    notice:
      "Copyright the Centre for Speech Technology Research, University of Edinburgh; Nagoya Institute of Technology; Tokyo Institute of Technology; and Carnegie Mellon University. X11-style and BSD-style licences.",
  },
  {
    name: "Fraunces",
    use: "Typeface",
    notice: "Copyright 2018 The Fraunces Project Authors. SIL Open Font License 1.1.",
  },
  {
    name: "Inter",
    use: "Typeface",
    notice: "Copyright 2020 The Inter Project Authors. SIL Open Font License 1.1.",
  },
  {
    name: "Material Design Icons",
    use: "Icons",
    notice: "By Pictogrammers. Apache License 2.0.",
  },
];
