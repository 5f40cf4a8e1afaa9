// The MIT and ISC licences ask for their notices to travel with every copy, word for word.
export const credits = {
  title: 'Credits',
  sections: [
    [
      'Food figures',
      'From the US Department of Agriculture’s Food and Nutrient Database for Dietary Studies 2021–2023 and Standard Reference 28, which are in the public domain, and from McCance and Widdowson’s Composition of Foods Integrated Dataset 2021. Contains public sector information licensed under the Open Government Licence v3.0.\n\nChain menus are from MenuStat 2018, by New York City’s health department. Hawker dishes are adapted from Yeo and others, Foods 2021, 10(7):1659, under CC BY 4.0. Other figures are adapted from the Taiwan Food and Drug Administration’s food composition database (2025), under the Open Government Data License, version 1.0, and from the Standard Tables of Food Composition in Japan, 8th edition, 2023 supplement, by Japan’s Ministry of Education, Culture, Sports, Science and Technology.\n\nA dish marked as an estimate is worked out from these figures and a recipe that an AI model wrote.',
    ],
    [
      'Word lists',
      'Chinese characters are matched with tables from OpenCC, under the Apache License 2.0 (apache.org/licenses/LICENSE-2.0).\n\nEnglish words are a shortened and modified form of SCOWL, copyright 2000-2016 by Kevin Atkinson, which draws on WordNet 1.6, copyright 1997 by Princeton University, on Ispell, copyright 1993 by Geoff Kuenning, and on work copyright 2016 by Benjamin Titze. Permission to use, copy, modify, distribute and sell these word lists, the associated scripts, the output created from the scripts, and its documentation for any purpose is hereby granted without fee, provided that the above copyright notice appears in all copies and that both that copyright notice and this permission notice appear in supporting documentation. Kevin Atkinson makes no representations about the suitability of this array for any purpose. It is provided "as is" without express or implied warranty.',
    ],
    [
      'Energy',
      'Your budget uses the Mifflin-St Jeor equation (1990). Workout estimates follow the 2024 Adult Compendium of Physical Activities (Herrmann and others).',
    ],
    [
      'Pictures',
      'Fluent Emoji, copyright © Microsoft Corporation, as packaged by LobeHub, copyright © 2023. Both are under the MIT licence.',
    ],
    [
      'Icons',
      'Lucide, copyright © 2026 Lucide Icons and Contributors, under the ISC licence. Some come from Feather, copyright © 2013-present Cole Bemis, under the MIT licence.',
    ],
    [
      'Typeface',
      'Manrope, copyright © 2018 The Manrope Project Authors, under the SIL Open Font License, Version 1.1 (scripts.sil.org/OFL).',
    ],
    [
      'The MIT licence',
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nTHE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ],
    [
      'The ISC licence',
      'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.\n\nTHE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
    ],
  ],
};
