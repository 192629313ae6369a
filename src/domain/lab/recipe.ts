export interface Dose {
  nutrientId: string;
  mlPerL: number;
}

export interface Recipe {
  id: string;
  name: string;
  targetEc: number | null;
  items: Dose[];
}
