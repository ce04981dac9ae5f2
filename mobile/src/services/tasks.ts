import type { Task, TaskInput } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

export function fetchTasks(options: RequestOptions): Promise<Task[]> {
  return fetchAllPages('/tasks', options);
}

export function createTask(data: TaskInput, options: RequestOptions): Promise<Task> {
  return sendRequest('POST', '/tasks', { ...options, data });
}

export function updateTask(taskId: string, data: TaskInput, options: RequestOptions): Promise<Task> {
  return sendRequest('PUT', `/tasks/${taskId}`, { ...options, data });
}

export function deleteTask(taskId: string, options: RequestOptions): Promise<void> {
  return sendRequest('DELETE', `/tasks/${taskId}`, options);
}
