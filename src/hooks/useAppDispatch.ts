import { useDispatch } from 'react-redux';

import type { AppDispatch } from '../store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
