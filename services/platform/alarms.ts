export type AlarmScheduler = object;
