import { SKILLS, type ChapterId, type Skill, type SkillId } from './skills';

export interface Chapter {
  id: ChapterId;
  title: string;
  color: string;
  skills: Skill[];
  prerequisiteSkillIds: SkillId[];
}

function defineChapter(id: ChapterId, title: string, color: string): Chapter {
  return {
    id,
    title,
    color,
    skills: SKILLS.filter((skill) => skill.chapterId === id),
    // Grade 3 skills are extensions and never block a chapter.
    prerequisiteSkillIds: SKILLS.filter((skill) => skill.chapterId === id - 1 && skill.gradeLevel === 2).map(
      (skill) => skill.id,
    ),
  };
}

export const CHAPTERS: readonly Chapter[] = [
  defineChapter(1, 'Place Value & Number Sense', '#6FD36B'),
  defineChapter(2, 'Addition & Subtraction', '#FFA94D'),
  defineChapter(3, 'Multiplication Foundations', '#FF9EC4'),
  defineChapter(4, 'Measurement & Data', '#FFD54A'),
  defineChapter(5, 'Geometry & Fractions', '#B9A3FF'),
];
