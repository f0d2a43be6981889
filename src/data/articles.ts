export interface Article {
  title: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const PRIVACY_ARTICLE: Article = {
  title: 'Privacy',
  sections: [
    {
      heading: 'The short version',
      paragraphs: [
        'Numberpaw has no ads, no purchases and no tracking. Your child’s progress stays on this device unless you choose to sign in.',
      ],
    },
    {
      heading: 'What this device keeps',
      paragraphs: [
        'For each explorer: a nickname, pets, answers and how long they took, recent mistakes, levels, rewards, the skill you pinned and minutes played each day. It also keeps your settings.',
        'We never ask a child for a real name, age, photo or location, and the app cannot use the camera or microphone. A made-up nickname works just as well as a real one.',
      ],
    },
    {
      heading: 'If you sign in',
      paragraphs: [
        'Signing in with Apple or Google is optional. Its only job is to keep your devices in sync.',
        'Each explorer’s data listed above is then copied to your account, along with a random number that tells your devices apart. The account also holds what Apple or Google shares at sign-in, such as your name and email address.',
        'Accounts are stored with Google’s Firebase service. No other account can read yours. We do not sell this data or use it for advertising.',
      ],
    },
    {
      heading: 'Videos and the voice',
      paragraphs: [
        'Videos and their preview pictures come straight from their publishers, such as Khan Academy and NASA. Like any website, they see this device’s internet address and what it asked for. We send them no nickname or progress.',
        'Questions are read by this device’s own speech service. Some devices use an online voice; you can choose the voice in the device’s settings.',
      ],
    },
    {
      heading: 'Keeping and deleting',
      paragraphs: [
        'Data is kept until you delete it. To remove one child, open Settings, then Explorers.',
        'To remove your account and everything in it for good, open Settings, then Account. Signing out or removing the app does not delete an account.',
        'After a deletion we keep only a marker with a random ID and no name or progress, so that your other devices cannot upload the data again.',
      ],
    },
  ],
};

export const CREDITS_ARTICLE: Article = {
  title: 'Credits',
  sections: [
    {
      heading: 'Pictures',
      paragraphs: [
        'Props come from Fluent Emoji. Copyright © Microsoft Corporation. MIT License.',
        'Icons come from Ionicons. Copyright © 2015–present Ionic. MIT License.',
      ],
    },
    {
      heading: 'Type',
      paragraphs: [
        'Headings are set in Fredoka. Copyright © 2016 The Fredoka Project Authors. SIL Open Font License 1.1.',
        'Text and numbers are set in Numpaw, our renamed subset of Andika. Copyright © 2004–2022 SIL International. SIL Open Font License 1.1.',
      ],
    },
    {
      heading: 'Sound',
      paragraphs: [
        'Our music and effects are played on the FluidR3 GM sound font. Copyright © 2000–2002, 2008 Frank Wen, and © 2008 Toby Smithe. MIT License.',
      ],
    },
    {
      heading: 'Videos',
      paragraphs: [
        'Videos belong to their publishers: Khan Academy; NASA, including JPL-Caltech, its Scientific Visualization Studio and its Global Precipitation Measurement mission; NOAA Ocean Exploration; NOAA Ocean Today; and the National Park Service. None of them endorses Numberpaw.',
        'Khan Academy shares its videos under the Creative Commons BY-NC-SA license. They are free at khanacademy.org.',
      ],
    },
    {
      heading: 'Standards',
      paragraphs: [
        'Skills follow the Common Core State Standards for Mathematics, which we describe in our own words.',
        '© Copyright 2010. National Governors Association Center for Best Practices and Council of Chief State School Officers. All rights reserved.',
      ],
    },
    {
      heading: 'The MIT License',
      paragraphs: [
        'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the “Software”), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
        'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
        'THE SOFTWARE IS PROVIDED “AS IS”, WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
      ],
    },
  ],
};
