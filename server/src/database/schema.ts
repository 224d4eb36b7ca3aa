// The triggers in migrations/ normalize and validate these columns and maintain updated_at.
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Lesson, Question } from '../api/schemas.js';

function createUpdatedAtColumn() {
  return timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull().defaultNow();
}

export const contentClock = pgTable(
  'content_clock',
  {
    id: boolean('id').primaryKey().default(true),
    updatedAt: createUpdatedAtColumn(),
    // A timestamp can recur with different content after a restore; a random revision cannot.
    revision: uuid('revision').notNull().defaultRandom(),
  },
  table => [check('content_clock_single_row', sql`${table.id}`)]
);

export const categories = pgTable('categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull().default(''),
  icon: text('icon').notNull().default('book-open'),
  order: integer('order').notNull().default(0),
  description: text('description').notNull().default(''),
  published: boolean('published').notNull().default(true),
  deleted: boolean('deleted').notNull().default(false),
  updatedAt: createUpdatedAtColumn(),
});

export const lessons = pgTable('lessons', {
  id: text('id').primaryKey(),
  categoryId: text('category_id').references(() => categories.id),
  title: text('title').notNull().default(''),
  summary: text('summary').notNull().default(''),
  difficulty: text('difficulty').$type<Lesson['difficulty']>().notNull().default('medium'),
  algorithm: text('algorithm').notNull().default(''),
  python: text('python').notNull().default(''),
  explanationMd: text('explanation_md'),
  videoId: text('video_id'),
  timeComplexity: text('time_complexity'),
  spaceComplexity: text('space_complexity'),
  questions: jsonb('questions').$type<Question[]>().notNull().default([]),
  tags: text('tags').array().notNull().default([]),
  relatedIds: text('related_ids').array().notNull().default([]),
  order: integer('order').notNull().default(0),
  published: boolean('published').notNull().default(false),
  deleted: boolean('deleted').notNull().default(false),
  updatedAt: createUpdatedAtColumn(),
});

export type ContentTable = typeof categories | typeof lessons;
export type ContentRow = ContentTable['$inferSelect'];
export type LessonRow = typeof lessons.$inferSelect;
