import type { BoardViewProps } from '@/features/boards/boardView';

export const CanvasView: (props: BoardViewProps) => null = () => null;
