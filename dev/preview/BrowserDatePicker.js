import moment from 'moment';

const FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

const open = (dialog) => dialog?.showModal();

const BrowserDatePicker = ({
    isVisible,
    mode,
    date,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
}) => {
    if (!isVisible) return null;
    const text = (value) => value && moment(value).format(FORMATS[mode]);
    const handleSubmit = (event) => {
        event.preventDefault();
        onConfirm(moment(event.target.elements.picked.value, FORMATS[mode]).toDate());
    };
    return (
        <dialog className="picker" ref={open} onCancel={onCancel}>
            <form onSubmit={handleSubmit}>
                <input
                    name="picked"
                    aria-label={`Pick a ${mode}`}
                    type={mode}
                    defaultValue={text(date)}
                    min={text(minimumDate)}
                    max={text(maximumDate)}
                    required
                />
                <button>OK</button>
                <button type="button" onClick={onCancel}>
                    Cancel
                </button>
            </form>
        </dialog>
    );
};

export default BrowserDatePicker;
