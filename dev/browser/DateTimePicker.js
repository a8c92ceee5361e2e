import {useEffect, useRef} from 'react';

const shape = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 52,
  marginTop: 8,
  padding: '0 16px',
  border: '2px solid #1db3b3',
  borderRadius: 14,
  outlineColor: '#1db3b3',
  font: '17px Nunito-Bold',
};
const lightStyle = {...shape, colorScheme: 'light', color: '#152828', background: '#ffffff'};
const darkStyle = {...shape, colorScheme: 'dark', color: '#e8f2f2', background: '#182626'};

export function DateTimePicker({mode, value, max, label, dark, onChange}) {
  const input = useRef(null);

  // Writing back a value that the input already holds would interrupt typing.
  useEffect(() => {
    if (input.current.value !== value) {
      input.current.value = value ?? '';
    }
  }, [value]);

  // The bounds keep a half-typed year, such as 0020, from being reported.
  const bounds = mode === 'date' && {min: '1900-01-01', max: max ?? '9999-12-31'};

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      required
      {...bounds}
      style={dark ? darkStyle : lightStyle}
      onChange={({target}) => target.validity.valid && onChange(target.value)}
    />
  );
}
